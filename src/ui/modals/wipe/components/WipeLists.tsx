import type { ReactNode } from 'react';
import { View } from 'react-native';

import { countText, usdText } from '@/lib/money/display';
import type { Root } from '@/lib/storage/format';
import { AppText } from '@/ui/shared/components/AppText';
import { SectionHeading } from '@/ui/shared/components/SectionHeading';
import { layout } from '@/ui/shared/styles/layout';

export function portfolioLines({ book, roundCount }: Root): string[] {
  const { portfolio, positions, counts } = book;
  return [
    `${countText(Object.keys(positions).length, 'position')}, ${countText(counts.trades, 'trade')} and ${countText(counts.notes, 'note')}`,
    `${countText(roundCount, 'replay round')}, and any round in progress`,
    `Your cash of ${usdText(portfolio.cash)}, realized P&L, past pauses and cap hits`,
  ];
}

export const watchLine = ({ book }: Root): string =>
  countText(Object.keys(book.watchlist).length, 'watchlist item');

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
