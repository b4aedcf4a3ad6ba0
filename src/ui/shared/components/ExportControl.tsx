import type { ReactNode } from 'react';

import type { ProgressTask } from '@/hooks/useProgressTask';
import { countText } from '@/lib/money/display';
import type { Exported } from '@/stores/exporter';
import { DamageNotice } from '@/ui/shared/components/DamageNotice';
import { Notice } from '@/ui/shared/components/Notice';
import { OptionRow } from '@/ui/shared/components/OptionRow';

/** Success is left unsaid, because the share sheet does not tell whether the file was kept. */
export function ExportProblems({ result }: { result: Exported | null }): ReactNode {
  if (!result) return null;
  if (!result.ok) {
    return (
      result.refusal === 'failed' && (
        <Notice
          kind="problem"
          title="The file could not be written"
          detail="Free some space and try again."
        />
      )
    );
  }
  const { damagedPages, damagedRounds } = result.value;
  return (
    <>
      <DamageNotice pages={damagedPages} />
      {damagedRounds > 0 && (
        <Notice
          kind="problem"
          title={`${countText(damagedRounds, 'replay round')} could not be read`}
          detail="The file holds all the others."
        />
      )}
    </>
  );
}

interface Props {
  label: string;
  testID: string;
  task: ProgressTask<Exported>;
}

export function ExportControl({ label, testID, task }: Props): ReactNode {
  return (
    <>
      <OptionRow
        testID={testID}
        icon="download"
        label={task.isRunning ? `Exporting… ${task.percent}%` : label}
        aria-busy={task.isRunning}
        onPress={task.run}
      />
      <ExportProblems result={task.result} />
    </>
  );
}
