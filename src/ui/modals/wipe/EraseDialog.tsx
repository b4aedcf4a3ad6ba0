import { useState, type ReactNode } from 'react';

import { useSimulator } from '@/hooks/useSimulator';
import { useWipe } from '@/hooks/useWipe';
import type { Root } from '@/lib/storage/format';
import { portfolioLines, watchLine, WipeLists } from '@/ui/modals/wipe/components/WipeLists';
import { Dialog } from '@/ui/shared/components/Dialog';
import { Field } from '@/ui/shared/components/Field';
import { Notice } from '@/ui/shared/components/Notice';

const WORD = 'ERASE';

interface Props {
  /** Null where the record could not be opened, and so cannot be counted. */
  root: Root | null;
  onClose(): void;
}

export function EraseDialog({ root, onClose }: Props): ReactNode {
  const [text, setText] = useState('');
  const erase = useWipe(useSimulator().record.erase);
  const typed = text.trim();
  const goes = root
    ? [...portfolioLines(root), `${watchLine(root)}, your settings and saved prices`]
    : ['Everything that this app has stored'];
  return (
    <Dialog
      title="Erase all data?"
      onClose={onClose}
      action={{
        label: 'Erase',
        disabled: typed !== WORD,
        busy: erase.isRunning,
        onPress: erase.run,
      }}
      pinned={
        <>
          {erase.result === false && (
            <Notice
              kind="problem"
              title="Could not erase, so nothing changed"
              detail="Try again."
            />
          )}
          <Field
            testID="erase-input"
            label={`Type ${WORD} to confirm. This cannot be undone.`}
            autoCapitalize="characters"
            autoCorrect={false}
            value={text}
            onChangeText={setText}
            error={WORD.startsWith(typed) ? undefined : `Type ${WORD} exactly, in capital letters.`}
          />
        </>
      }
    >
      <WipeLists
        goes={goes}
        stays={[
          'A pack purchase, which Restore purchase brings back',
          'Exports that you saved elsewhere',
        ]}
      />
    </Dialog>
  );
}
