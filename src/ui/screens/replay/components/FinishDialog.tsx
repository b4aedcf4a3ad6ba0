import type { ReactNode } from 'react';

import { useBook } from '@/hooks/useLive';
import { useTask } from '@/hooks/useTask';
import { AppText } from '@/ui/shared/components/AppText';
import { Dialog } from '@/ui/shared/components/Dialog';

interface Props {
  onFinish(): Promise<void>;
  onClose(): void;
}

export function FinishDialog({ onFinish, onClose }: Props): ReactNode {
  const isHolding = useBook(({ positions }) => Object.keys(positions).length > 0);
  const finish = useTask(() => onFinish().then(onClose));
  return (
    <Dialog
      title="Finish this replay?"
      onClose={onClose}
      action={{ label: 'Finish', onPress: finish.run, busy: finish.isRunning }}
    >
      <AppText variant="prose">
        {isHolding &&
          'What you hold is sold at the price on screen, with the usual slippage and fee. '}
        The round counts in your totals, and you see the rest of its chart.
      </AppText>
    </Dialog>
  );
}
