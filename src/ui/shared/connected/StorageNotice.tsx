import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useProgressTask } from '@/hooks/useProgressTask';
import { useSimulator } from '@/hooks/useSimulator';
import { ExportProblems } from '@/ui/shared/components/ExportControl';
import { Notice } from '@/ui/shared/components/Notice';
import { layout } from '@/ui/shared/styles/layout';

export function StorageNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { record, exporter } = useSimulator();
  const isNearlyFull = useStore(record.store, (state) => state.isNearlyFull);
  const { isRunning, percent, result, run } = useProgressTask(exporter.record);
  if (!isNearlyFull) return null;
  return (
    <View testID="storage-notice" style={[layout.close, style]}>
      <Notice
        kind="caution"
        title="Storage is nearly full"
        detail="Buys stop when it is full, but you can always sell. Export your record, then free some space or reset the portfolio."
        action={{ label: isRunning ? `${percent}%` : 'Export', onPress: run }}
      />
      <ExportProblems result={result} />
    </View>
  );
}
