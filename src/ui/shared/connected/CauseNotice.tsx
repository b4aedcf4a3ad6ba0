import type { ReactNode } from 'react';

import type { Refresh } from '@/hooks/usePolling';
import { useBusySeconds } from '@/hooks/useQuote';
import { useSimulator } from '@/hooks/useSimulator';
import { useTask } from '@/hooks/useTask';
import type { ProviderRole } from '@/lib/market/marketData';
import type { QuoteCause } from '@/lib/quotes/quoteState';
import { CAUSE_WORDS } from '@/lib/quotes/wording';
import { NOT_SAVED } from '@/lib/trading/refusals';
import { Notice, type NoticeProps } from '@/ui/shared/components/Notice';

interface Props {
  cause: QuoteCause;
  provider: ProviderRole;
  /** A heading above the cause, which is otherwise the heading itself. */
  title?: string;
  /** What the trouble means on this screen. */
  effect?: string;
  onRetry: Refresh;
}

/** Says what is wrong with the data and what ends it, with the action that can help. */
export function CauseNotice({ cause, provider, title, effect, onRetry }: Props): ReactNode {
  const { acceptClock, toasts } = useSimulator();
  const busySec = useBusySeconds(provider);
  const retry = useTask(onRetry);
  const accept = useTask(async () => {
    if (!(await acceptClock()).ok) return toasts.show({ ...NOT_SAVED, isProblem: true });
    await onRetry();
  });
  const waitSec = cause === 'offline' || cause === 'clock-back' ? 0 : busySec;
  const { name, remedy } = CAUSE_WORDS[cause];
  const sentences = [title && `${name}.`, effect, waitSec ? `Try again in ${waitSec}s.` : remedy];

  function action(): NoticeProps['action'] {
    if (cause === 'clock-back') {
      return { label: 'Accept', onPress: accept.run, disabled: accept.isRunning };
    }
    // Offline, a bundled provider still lists its pools, but no quote can come.
    if (cause === 'asking' || (cause === 'offline' && provider === 'quotes')) return undefined;
    return { label: 'Retry', onPress: retry.run, disabled: retry.isRunning || waitSec > 0 };
  }

  return (
    <Notice
      kind="caution"
      title={title ?? name}
      detail={sentences.filter(Boolean).join(' ')}
      action={action()}
    />
  );
}
