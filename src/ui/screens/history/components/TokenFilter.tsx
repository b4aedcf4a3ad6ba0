import type { ReactNode } from 'react';

import { useBook } from '@/hooks/useLive';
import { uniqueBy } from '@/lib/collections';
import { tokenKey } from '@/lib/market/identity';
import { distinctCaptions } from '@/lib/text/captions';
import type { TradeEntry } from '@/types/book';
import type { PoolRef } from '@/types/market';
import { ChipRow } from '@/ui/shared/components/ChipRow';

interface Props {
  /** The token that History was opened for. */
  first: PoolRef | undefined;
  entries: TradeEntry[] | null;
  chosen: PoolRef | undefined;
  onChoose(token: PoolRef | undefined): void;
}

const ALL = 'all';

/** Offers the tokens of the trades read so far and those still held, so it needs no index. */
export function TokenFilter({ first, entries, chosen, onChoose }: Props): ReactNode {
  const positions = useBook((book) => book.positions);
  if (!entries?.length) return null;
  const traded = entries.map(({ trade }) => trade);
  const tokens = uniqueBy<PoolRef>(
    [...(first ? [first] : []), ...traded, ...Object.values(positions)],
    tokenKey
  );
  return (
    <ChipRow
      label="Filter by token"
      options={[{ key: ALL, text: 'All' }, ...distinctCaptions(tokens)]}
      chosen={chosen ? tokenKey(chosen) : ALL}
      onChoose={(key) => onChoose(tokens.find((token) => tokenKey(token) === key))}
    />
  );
}
