import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useProgressTask } from '@/hooks/useProgressTask';
import { useSimulator } from '@/hooks/useSimulator';
import { useTask } from '@/hooks/useTask';
import type { RootProblem } from '@/lib/storage/format';
import { ImportControl } from '@/ui/modals/import/ImportControl';
import { EraseDialog } from '@/ui/modals/wipe/EraseDialog';
import { AppText } from '@/ui/shared/components/AppText';
import { Button } from '@/ui/shared/components/Button';
import { ExportControl } from '@/ui/shared/components/ExportControl';
import { FullPage } from '@/ui/shared/components/FullPage';
import { Notice } from '@/ui/shared/components/Notice';
import { layout } from '@/ui/shared/styles/layout';

const PROBLEMS: Record<RootProblem, string> = {
  unreadable:
    'This device’s storage could not be read. That often passes, so retry, or close the app and open it again.',
  damaged:
    'The saved data is damaged. Save a copy, since parts may still be readable. Then import an earlier export, or erase it.',
  newer: 'The data was saved by a newer version of this app. Update the app to open it.',
};

export function RecoveryScreen(): ReactNode {
  const { record, exporter, launch } = useSimulator();
  const problem = useStore(record.store, (state) =>
    state.phase === 'recovery' ? state.problem : null
  );
  const retry = useTask(launch);
  const saveRaw = useProgressTask(exporter.raw);
  const [isErasing, setErasing] = useState(false);
  const footer = (
    <>
      <Button testID="recovery-retry" label="Retry" busy={retry.isRunning} onPress={retry.run} />
      <Button
        testID="settings-erase"
        kind="rose"
        disabled={saveRaw.isRunning}
        label="Erase all data"
        onPress={() => setErasing(true)}
      />
    </>
  );
  return (
    <FullPage title="Your record did not open" footer={footer}>
      <AppText role="alert" variant="prose">
        {problem && PROBLEMS[problem]} Nothing has been changed or written over.
      </AppText>
      <View style={layout.tight}>
        <ExportControl testID="recovery-save" label="Save the raw data to a file" task={saveRaw} />
        <ImportControl root={null} />
      </View>
      {retry.result !== null && <Notice kind="caution" title="It still does not open" />}
      {isErasing && <EraseDialog root={null} onClose={() => setErasing(false)} />}
    </FullPage>
  );
}
