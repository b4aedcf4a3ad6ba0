import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTotals } from '@/hooks/useHolding';
import type { Refresh } from '@/hooks/usePolling';
import { BookFacts } from '@/ui/screens/portfolio/components/BookFacts';
import { EquityPanel } from '@/ui/screens/portfolio/components/EquityPanel';
import { styles } from '@/ui/screens/portfolio/styles/PortfolioHead.styles';
import { SectionHeading } from '@/ui/shared/components/SectionHeading';
import { AwayCard } from '@/ui/shared/connected/AwayCard';
import { PauseNotice } from '@/ui/shared/connected/PauseNotice';
import { PricesNotice } from '@/ui/shared/connected/PricesNotice';
import { StorageNotice } from '@/ui/shared/connected/StorageNotice';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  hasPositions: boolean;
  onRetry: Refresh;
}

export function PortfolioHead({ hasPositions, onRetry }: Props): ReactNode {
  const totals = useTotals();
  return (
    <>
      {hasPositions && <PricesNotice onRetry={onRetry} />}
      <StorageNotice style={layout.banner} />
      <AwayCard />
      <EquityPanel totals={totals} />
      <View style={styles.facts}>
        <BookFacts totals={totals} />
        <PauseNotice />
        {hasPositions && <SectionHeading text="Positions" />}
      </View>
    </>
  );
}
