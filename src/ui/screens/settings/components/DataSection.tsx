import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useRoot } from '@/hooks/useLive';
import { useProgressTask } from '@/hooks/useProgressTask';
import { useSimulator } from '@/hooks/useSimulator';
import { ImportControl } from '@/ui/modals/import/ImportControl';
import { EraseDialog } from '@/ui/modals/wipe/EraseDialog';
import { ResetDialog } from '@/ui/modals/wipe/ResetDialog';
import { ExportControl } from '@/ui/shared/components/ExportControl';
import { OptionRow } from '@/ui/shared/components/OptionRow';
import { SectionHeading } from '@/ui/shared/components/SectionHeading';
import { layout } from '@/ui/shared/styles/layout';

export function DataSection(): ReactNode {
  const { exporter } = useSimulator();
  const root = useRoot();
  const exportRecord = useProgressTask(exporter.record);
  const exportCsv = useProgressTask(exporter.csv);
  const [dialog, setDialog] = useState<'reset' | 'erase' | null>(null);
  const close = (): void => setDialog(null);
  return (
    <View style={layout.tight}>
      <SectionHeading text="Your data" />
      <ExportControl testID="settings-export" label="Export data" task={exportRecord} />
      <ExportControl testID="settings-export-csv" label="Export trades as CSV" task={exportCsv} />
      <ImportControl root={root} />
      <OptionRow
        testID="settings-reset"
        isDestructive
        label="Reset portfolio"
        onPress={() => setDialog('reset')}
      />
      <OptionRow
        testID="settings-erase"
        isDestructive
        label="Erase all data"
        onPress={() => setDialog('erase')}
      />
      {dialog === 'reset' && <ResetDialog root={root} onClose={close} />}
      {dialog === 'erase' && <EraseDialog root={root} onClose={close} />}
    </View>
  );
}
