import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Candles } from '@/hooks/useCandles';
import { useOnline, useTicking } from '@/hooks/useLive';
import { useMomentText } from '@/hooks/useMomentText';
import { ageText } from '@/lib/text/time';
import { styles } from '@/ui/chart/styles/ChartStatus.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { Tap } from '@/ui/shared/components/Tap';
import { layout } from '@/ui/shared/styles/layout';

export function ChartMessage({ text, onRetry }: { text: string; onRetry?(): void }): ReactNode {
  return (
    <View style={styles.message}>
      <AppText tone="muted" style={layout.centred}>
        {text}
      </AppText>
      {onRetry && (
        <Tap label="Reload the chart" onPress={onRetry}>
          <AppText variant="chip" tone="mint">
            Reload
          </AppText>
        </Tap>
      )}
    </View>
  );
}

function SavedNote({ toMs }: { toMs: number }): ReactNode {
  const momentText = useMomentText();
  const age = useTicking((nowMs) => ageText(nowMs - toMs));
  return (
    <AppText testID="chart-saved" variant="detail" tone="amber" style={layout.gutter}>
      {`Saved chart to ${momentText(toMs)} · ${age} old`}
    </AppText>
  );
}

/** Why there is no chart, or how old it is where it cannot follow the market. */
export function ChartStatus({
  series,
  status,
  retry,
  isFixed,
}: Candles & { isFixed: boolean }): ReactNode {
  const isOnline = useOnline();
  if (series)
    return !isFixed && (status === 'failed' || !isOnline) && <SavedNote toMs={series.toMs} />;
  if (status === 'live') return <ChartMessage text="Loading the chart…" />;
  if (!isOnline)
    return <ChartMessage text="This chart is not saved. It loads when you reconnect." />;
  if (status === 'no-quote') return <ChartMessage text="The chart appears with the first price." />;
  return <ChartMessage text="The chart did not load." onRetry={() => retry()} />;
}
