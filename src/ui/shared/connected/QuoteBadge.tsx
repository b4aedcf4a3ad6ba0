import type { ReactNode } from 'react';

import { useBadge, useQuoteState } from '@/hooks/useQuote';
import { badgeText, STATUS_WORDS } from '@/lib/quotes/wording';
import { Tag, type TagLook } from '@/ui/shared/components/Tag';
import type { PoolRef, QuoteStatus } from '@/types/market';

const LOOKS: Record<QuoteStatus, TagLook> = {
  RECENT: { tone: 'mint', fill: 'teal' },
  STALE: { tone: 'amber', fill: 'amberFill' },
  NO_QUOTE: { tone: 'muted', fill: 'hairline' },
};

export function StatusTag({
  status,
  text = STATUS_WORDS[status],
}: {
  status: QuoteStatus;
  text?: string;
}): ReactNode {
  return <Tag text={text} {...LOOKS[status]} />;
}

/** Ticks by itself, so that its row or screen does not have to. */
export function QuoteBadge({ pool }: { pool: PoolRef }): ReactNode {
  const badge = useBadge(pool);
  return <StatusTag {...badge} />;
}

/** For a row. While RECENT it is one plain word, so that the rows in trouble stand out. */
export function RowBadge({ pool }: { pool: PoolRef }): ReactNode {
  const trouble = useQuoteState(pool, (state) =>
    state.status === 'RECENT' ? null : { status: state.status, text: badgeText(state) }
  );
  if (trouble) return <StatusTag {...trouble} />;
  return <Tag text={STATUS_WORDS.RECENT} tone="muted" fill="page" />;
}
