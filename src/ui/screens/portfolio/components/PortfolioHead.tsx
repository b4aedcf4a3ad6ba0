import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Refresh } from '@/hooks/usePolling';
import { BookFacts } from '@/ui/screens/portfolio/components/BookFacts';
import { EquityPanel } from '@/ui/screens/portfolio/components/EquityPanel';
import { styles } from '@/ui/screens/portfolio/styles/PortfolioHead.styles';
import { SectionHeading } from '@/ui/shared/components/SectionHeading';
import { AwayCard } from '@/ui/shared/connected/AwayCard';
import { PauseNotice } from '@/ui/shared/connected/PauseNotice';
import { PricesNotice } from '@/ui/shared/connected/PricesNotice';

interface Props {
  hasPositions: boolean;
  onRetry: Refresh;
}

export function PortfolioHead({ hasPositions, onRetry }: Props): ReactNode {
  return (
    <>
      {hasPositions && <PricesNotice onRetry={onRetry} />}
      <AwayCard />
      <EquityPanel />
      <View style={styles.facts}>
        <BookFacts />
        <PauseNotice />
        {hasPositions && <SectionHeading text="Positions" />}
      </View>
    </>
  );
}
