import type { ReactNode } from 'react';

import { usePause } from '@/hooks/useHolding';
import { useBook } from '@/hooks/useLive';
import { countdownText } from '@/lib/text/time';
import { Notice } from '@/ui/shared/components/Notice';

/** A running pause, with its countdown. Draws nothing without one. */
export function PauseNotice(): ReactNode {
  const reason = useBook(({ settings }) => settings.pauseReason);
  const leftSec = usePause((seconds) => seconds);
  return (
    leftSec > 0 && (
      <Notice
        kind="caution"
        title={`Buying is paused after ${reason === 'loss' ? 'a loss' : 'rapid buying'}`}
        detail={`${countdownText(leftSec)} left. You can still sell.`}
      />
    )
  );
}
