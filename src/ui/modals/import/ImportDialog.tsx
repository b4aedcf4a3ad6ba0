import type { ReactNode } from 'react';

import { useProgressTask } from '@/hooks/useProgressTask';
import { useSimulator } from '@/hooks/useSimulator';
import { useWipe } from '@/hooks/useWipe';
import { countText } from '@/lib/money/display';
import type { Root } from '@/lib/storage/format';
import { momentText } from '@/lib/text/time';
import type { CheckedFile } from '@/lib/transfer/checkFile';
import { RecordCounts } from '@/ui/modals/import/components/RecordCounts';
import { AppText } from '@/ui/shared/components/AppText';
import { Dialog } from '@/ui/shared/components/Dialog';
import { ExportControl } from '@/ui/shared/components/ExportControl';
import { Notice } from '@/ui/shared/components/Notice';

interface Props {
  file: CheckedFile;
  /** Null where the record could not be opened, and so cannot be counted. */
  root: Root | null;
  onClose(): void;
}

export function ImportDialog({ file, root, onClose }: Props): ReactNode {
  const { importer, exporter, toasts } = useSimulator();
  const exportFirst = useProgressTask(root ? exporter.record : exporter.raw);
  const { isRunning, percent, result, run } = useWipe(
    (onProgress) => importer.replaceWith(file, onProgress),
    () => {
      onClose();
      toasts.show({
        title: 'Record imported',
        detail: `It holds ${countText(file.book.counts.trades, 'trade')}.`,
      });
    }
  );
  return (
    <Dialog
      title="Replace your record?"
      onClose={onClose}
      action={{
        label: isRunning ? `${percent}%` : 'Replace',
        busy: isRunning,
        disabled: exportFirst.isRunning,
        onPress: run,
      }}
      pinned={
        <>
          {result === false && (
            <Notice
              kind="problem"
              title="Could not import, so nothing changed"
              detail="Storage may be too full to hold both records. Free some space, or export and reset first."
            />
          )}
          {!isRunning && (
            <ExportControl
              testID="import-export"
              label={root ? 'Export first' : 'Save the raw data first'}
              task={exportFirst}
            />
          )}
        </>
      }
    >
      {file.damagedPages > 0 && (
        <Notice
          kind="caution"
          title={`The file lacks ${countText(file.damagedPages, 'page')} of history`}
          detail="Its cash and positions balance. Its history stays marked as incomplete."
        />
      )}
      <RecordCounts here={root} file={{ book: file.book, roundCount: file.rounds.length }} />
      <AppText>
        {`The file, from ${momentText(file.exportedAt)}, replaces all this, your pack rules and any replay in progress. Nothing is merged, and this cannot be undone. `}
        {root
          ? 'The pack and any running pause stay.'
          : 'If you own the pack, Restore purchase brings it back.'}
      </AppText>
    </Dialog>
  );
}
