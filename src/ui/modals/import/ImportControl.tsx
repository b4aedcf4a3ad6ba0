import type { ReactNode } from 'react';

import { useFileChoice } from '@/hooks/useImport';
import type { Root } from '@/lib/storage/format';
import { ImportDialog } from '@/ui/modals/import/ImportDialog';
import { Notice } from '@/ui/shared/components/Notice';
import { OptionRow } from '@/ui/shared/components/OptionRow';

/** `root` is null where the record could not be opened. */
export function ImportControl({ root }: { root: Root | null }): ReactNode {
  const { percent, checked, choose, dismiss } = useFileChoice();
  return (
    <>
      {/* Above the row and under a one-line title, as the space below may be off screen. */}
      {checked?.ok === false && (
        <Notice kind="problem" title="That file was not imported" detail={checked.refusal} />
      )}
      <OptionRow
        testID="settings-import"
        icon="upload"
        label={percent === null ? 'Import data' : `Checking the file… ${percent}%`}
        aria-busy={percent !== null}
        onPress={choose}
      />
      {checked?.ok && <ImportDialog file={checked.value} root={root} onClose={dismiss} />}
    </>
  );
}
