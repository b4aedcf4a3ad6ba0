import type { ReactNode } from 'react';

import { useSimulator } from '@/hooks/useSimulator';
import { useWipe } from '@/hooks/useWipe';
import { usdText } from '@/lib/money/display';
import type { Book } from '@/types/book';
import { portfolioLines, watchLine, WipeLists } from '@/ui/modals/wipe/components/WipeLists';
import { AppText } from '@/ui/shared/components/AppText';
import { Dialog } from '@/ui/shared/components/Dialog';
import { ExportControl } from '@/ui/shared/components/ExportControl';
import { Notice } from '@/ui/shared/components/Notice';

export function ResetDialog({ book, onClose }: { book: Book; onClose(): void }): ReactNode {
  const { exporter, toasts } = useSimulator();
  const startingCash = usdText(book.portfolio.startingCash);
  const reset = useWipe('reset', () => {
    onClose();
    toasts.show({ title: 'Portfolio reset', detail: `You have ${startingCash} again.` });
  });
  return (
    <Dialog
      title="Reset portfolio?"
      onClose={onClose}
      action={{ label: 'Reset', busy: reset.isRunning, onPress: reset.run }}
    >
      {reset.result === false && (
        <Notice
          kind="problem"
          title="Could not reset, so nothing changed"
          detail="Free some storage space and try again."
        />
      )}
      <AppText>You start again with {startingCash}. This cannot be undone.</AppText>
      <WipeLists
        goes={portfolioLines(book)}
        stays={[`${watchLine(book)}, your settings and any running pause`]}
      />
      <ExportControl testID="reset-export" label="Export first" write={exporter.record} />
    </Dialog>
  );
}
