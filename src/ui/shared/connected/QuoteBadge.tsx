import type { ReactNode } from 'react';

import { useBadge } from '@/hooks/useQuote';
import { STATUS_WORDS } from '@/lib/quotes/wording';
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
