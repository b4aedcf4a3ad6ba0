import type { ReactNode } from 'react';

import type { Sort, SortKey } from '@/lib/lists/sorting';
import { SmallChip } from '@/ui/screens/discover/components/SmallChip';

const BY_SIZE = [
  { arrow: '↓', words: 'highest first' },
  { arrow: '↑', words: 'lowest first' },
] as const;
const BY_AGE = [
  { arrow: '↑', words: 'newest first' },
  { arrow: '↓', words: 'oldest first' },
] as const;
const CHIPS = [
  { by: 'change', text: '24h change', ways: BY_SIZE },
  { by: 'liquidity', text: 'Liquidity', ways: BY_SIZE },
  { by: 'age', text: 'Age', ways: BY_AGE },
] as const;

export function SortChips({
  sort,
  onChoose,
}: {
  sort: Sort | null;
  onChoose(by: SortKey): void;
}): ReactNode {
  return CHIPS.map(({ by, text, ways }) => {
    const way = sort?.by === by ? ways[sort.isReversed ? 1 : 0] : null;
    return (
      <SmallChip
        key={by}
        testID={`sort-${by}`}
        text={way ? `${text} ${way.arrow}` : text}
        label={way ? `Sorted by ${text}, ${way.words}` : `Sort by ${text}`}
        isLit={way !== null}
        onPress={() => onChoose(by)}
      />
    );
  });
}
