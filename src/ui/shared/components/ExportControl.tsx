import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTask } from '@/hooks/useTask';
import type { Exported } from '@/stores/exporter';
import { DamageNotice } from '@/ui/shared/components/DamageNotice';
import { Notice } from '@/ui/shared/components/Notice';
import { OptionRow } from '@/ui/shared/components/OptionRow';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  label: string;
  testID: string;
  write(onProgress: (share: number) => void): Promise<Exported>;
}

/** Success is left unsaid, because the share sheet does not tell whether the file was kept. */
export function ExportControl({ label, testID, write }: Props): ReactNode {
  const [percent, setPercent] = useState(0);
  const { isRunning, result, run } = useTask(() =>
    write((share) => setPercent(Math.floor(share * 100)))
  );
  return (
    <View style={layout.close}>
      <OptionRow
        testID={testID}
        icon="download"
        label={isRunning ? `Exporting… ${percent}%` : label}
        aria-busy={isRunning}
        onPress={run}
      />
      {result?.ok && <DamageNotice pages={result.value.damagedPages} />}
      {result?.ok === false && result.refusal === 'failed' && (
        <Notice
          kind="problem"
          title="The file could not be written"
          detail="Free some space and try again."
        />
      )}
    </View>
  );
}
