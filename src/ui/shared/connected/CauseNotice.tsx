import type { ReactNode } from 'react';

import type { Refresh } from '@/hooks/usePolling';
import { useBusySeconds } from '@/hooks/useQuote';
import { useTask } from '@/hooks/useTask';
import type { ProviderRole } from '@/lib/market/marketData';
import type { QuoteCause } from '@/lib/quotes/quoteState';
import { CAUSE_WORDS } from '@/lib/quotes/wording';
import { Notice } from '@/ui/shared/components/Notice';

interface Props {
  cause: QuoteCause;
  provider: ProviderRole;
  /** A heading above the cause, which is otherwise the heading itself. */
  title?: string;
  /** What the trouble means on this screen. */
  effect?: string;
  onRetry: Refresh;
}

/** Says what is wrong with the data and what ends it, with Retry where that can help. */
export function CauseNotice({ cause, provider, title, effect, onRetry }: Props): ReactNode {
  const waitSec = useBusySeconds(provider);
  const retry = useTask(onRetry);
  const { name, remedy } = CAUSE_WORDS[cause];
  const sentences = [
    title && `${name}.`,
    effect,
    waitSec > 0 && cause !== 'offline' ? `Try again in ${waitSec}s.` : remedy,
  ];
  // Offline, a bundled provider still lists its pools, but no quote can come.
  const canHelp = cause !== 'offline' || provider === 'discovery';
  return (
    <Notice
      kind="caution"
      title={title ?? name}
      detail={sentences.filter(Boolean).join(' ')}
      action={
        canHelp
          ? { label: 'Retry', onPress: retry.run, disabled: retry.isRunning || waitSec > 0 }
          : undefined
      }
    />
  );
}
