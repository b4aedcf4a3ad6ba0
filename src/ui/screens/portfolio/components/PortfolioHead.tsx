import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Refresh } from '@/hooks/usePolling';
import { EquityPanel } from '@/ui/screens/portfolio/components/EquityPanel';
import { styles } from '@/ui/screens/portfolio/styles/PortfolioHead.styles';
import { OptionRow } from '@/ui/shared/components/OptionRow';
import { PricesNotice } from '@/ui/shared/connected/PricesNotice';
import { SectionHeading } from '@/ui/shared/components/SectionHeading';
import { layout } from '@/ui/shared/styles/layout';

export function PortfolioHead({
  hasPositions,
  onRetry,
}: {
  hasPositions: boolean;
  onRetry: Refresh;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      {hasPositions && <PricesNotice onRetry={onRetry} />}
      <View style={layout.gutter}>
        <EquityPanel />
        <OptionRow
          testID="portfolio-history"
          label="History"
          onPress={() => navigation.navigate('History')}
        />
        <OptionRow
          testID="portfolio-summary"
          label="Process Summary"
          onPress={() => navigation.navigate('Summary')}
        />
        {hasPositions && (
          <View style={styles.heading}>
            <SectionHeading text="Positions" />
          </View>
        )}
      </View>
    </>
  );
}
