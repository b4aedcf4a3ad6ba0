import type { ReactNode } from 'react';
import { View } from 'react-native';

import { countText, usdText } from '@/lib/money/display';
import type { Book } from '@/types/book';
import { AppText } from '@/ui/shared/components/AppText';
import { SectionHeading } from '@/ui/shared/components/SectionHeading';
import { layout } from '@/ui/shared/styles/layout';

export function portfolioLines({ portfolio, positions, counts }: Book): string[] {
  return [
    `${countText(Object.keys(positions).length, 'position')}, ${countText(counts.trades, 'trade')} and ${countText(counts.notes, 'note')}`,
    `Your cash of ${usdText(portfolio.cash)}, realized P&L, past pauses and cap hits`,
  ];
}

export const watchLine = ({ watchlist }: Book): string =>
  countText(Object.keys(watchlist).length, 'watchlist item');

export function WipeLists({ goes, stays }: { goes: string[]; stays: string[] }): ReactNode {
  return Object.entries({ 'What goes': goes, 'What stays': stays }).map(([title, lines]) => (
    <View key={title} style={layout.tight}>
      <SectionHeading text={title} />
      {lines.map((line) => (
        <AppText key={line}>{line}</AppText>
      ))}
    </View>
  ));
}
