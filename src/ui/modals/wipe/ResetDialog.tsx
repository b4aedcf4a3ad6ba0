import type { ReactNode } from 'react';

import { useProgressTask } from '@/hooks/useProgressTask';
import { useSimulator } from '@/hooks/useSimulator';
import { useWipe } from '@/hooks/useWipe';
import { usdText } from '@/lib/money/display';
import type { Root } from '@/lib/storage/format';
import { portfolioLines, watchLine, WipeLists } from '@/ui/modals/wipe/components/WipeLists';
import { AppText } from '@/ui/shared/components/AppText';
import { Dialog } from '@/ui/shared/components/Dialog';
import { ExportControl } from '@/ui/shared/components/ExportControl';
import { Notice } from '@/ui/shared/components/Notice';

export function ResetDialog({ root, onClose }: { root: Root; onClose(): void }): ReactNode {
  const { record, exporter, toasts } = useSimulator();
  const startingCash = usdText(root.book.portfolio.startingCash);
  const exportFirst = useProgressTask(exporter.record);
  const reset = useWipe(record.reset, () => {
    onClose();
    toasts.show({ title: 'Portfolio reset', detail: `You have ${startingCash} again.` });
  });
  return (
    <Dialog
      title="Reset portfolio?"
      onClose={onClose}
      action={{
        label: 'Reset',
        busy: reset.isRunning,
        // A Reset would cut the export short.
        disabled: exportFirst.isRunning,
        onPress: reset.run,
      }}
      pinned={<ExportControl testID="reset-export" label="Export first" task={exportFirst} />}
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
        goes={portfolioLines(root)}
        stays={[`${watchLine(root)}, your settings and any running pause`]}
      />
    </Dialog>
  );
}
