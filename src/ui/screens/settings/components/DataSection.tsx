import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useRoot } from '@/hooks/useLive';
import { useSimulator } from '@/hooks/useSimulator';
import { EraseDialog } from '@/ui/modals/wipe/EraseDialog';
import { ResetDialog } from '@/ui/modals/wipe/ResetDialog';
import { Button } from '@/ui/shared/components/Button';
import { ExportControl } from '@/ui/shared/components/ExportControl';
import { SectionHeading } from '@/ui/shared/components/SectionHeading';
import { layout } from '@/ui/shared/styles/layout';

export function DataSection(): ReactNode {
  const { exporter } = useSimulator();
  const { book } = useRoot();
  const [dialog, setDialog] = useState<'reset' | 'erase' | null>(null);
  const close = (): void => setDialog(null);
  return (
    <View style={layout.close}>
      <SectionHeading text="Your data" />
      <ExportControl testID="settings-export" label="Export data" write={exporter.record} />
      <Button
        testID="settings-reset"
        kind="rose"
        label="Reset portfolio"
        onPress={() => setDialog('reset')}
      />
      <Button
        testID="settings-erase"
        kind="rose"
        label="Erase all data"
        onPress={() => setDialog('erase')}
      />
      {dialog === 'reset' && <ResetDialog book={book} onClose={close} />}
      {dialog === 'erase' && <EraseDialog book={book} onClose={close} />}
    </View>
  );
}
