import type { ReactNode } from 'react';

import type { Refresh } from '@/hooks/usePolling';
import { useQuoteState } from '@/hooks/useQuote';
import { useShownCause } from '@/hooks/useShownCause';
import type { QuoteCause } from '@/lib/quotes/quoteState';
import { CAUSE_WORDS, lastKnownText } from '@/lib/quotes/wording';
import { refusalWords } from '@/lib/trading/refusals';
import type { PoolRef } from '@/types/market';
import { Notice } from '@/ui/shared/components/Notice';
import { CauseNotice } from '@/ui/shared/connected/CauseNotice';

interface Props {
  pool: PoolRef;
  onRetry: Refresh;
}

function OldPriceNotice({ pool, onRetry, ...known }: Props & { cause: QuoteCause }): ReactNode {
  const cause = useShownCause(pool, known.cause);
  const label = useQuoteState(pool, (state) =>
    state.priceUsd === null ? null : `Selling at the ${lastKnownText(state)}`
  );
  const trouble = { cause, provider: 'quotes', onRetry } as const;
  if (label === null) {
    return <CauseNotice {...trouble} title={refusalWords({ reason: 'no-price' }).title} />;
  }
  // Only the clock is the user's to put right.
  if (cause === 'clock-back') return <CauseNotice {...trouble} effect={`${label}.`} />;
  return <Notice kind="caution" title={CAUSE_WORDS[cause].name} detail={label} />;
}

/** Says when a sell would use the last known price, or has none to use. */
export function SellNotice(props: Props): ReactNode {
  const cause = useQuoteState(props.pool, (state) => state.cause);
  return cause && <OldPriceNotice {...props} cause={cause} />;
}
