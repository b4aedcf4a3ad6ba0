import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Task } from '@/hooks/useTask';
import { countText, usdText } from '@/lib/money/display';
import { playedMs, playheadMs, ROUND_KINDS } from '@/lib/replay/kinds';
import { briefsOf } from '@/lib/review/briefTrades';
import { tripsOf } from '@/lib/review/trips';
import { shortSymbolText } from '@/lib/text/symbol';
import { durationText } from '@/lib/text/time';
import { PoolChart } from '@/ui/chart/PoolChart';
import { ResultCard } from '@/ui/screens/replay/components/ResultCard';
import { styles } from '@/ui/screens/replay/styles/DebriefPage.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { Button } from '@/ui/shared/components/Button';
import { FactCard } from '@/ui/shared/components/FactCard';
import { FactRow } from '@/ui/shared/components/FactRow';
import { OptionRow } from '@/ui/shared/components/OptionRow';
import { Page } from '@/ui/shared/components/Page';
import { Scroller } from '@/ui/shared/components/Scroller';
import { SourceTag } from '@/ui/shared/connected/SourceTag';
import { layout } from '@/ui/shared/styles/layout';
import type { ReplayRound } from '@/types/replay';
import { TripRow } from '@/ui/screens/review/components/TripRow';

/** Candles before the start, which hold a buy made before the first step. */
const LEAD_IN = 6;

interface Props {
  round: ReplayRound;
  next: Task<void>;
  onPastRounds(): void;
}

export function DebriefPage({ round, next, onPastRounds }: Props): ReactNode {
  const { kind, trades } = round;
  const { name, interval } = ROUND_KINDS[kind];
  const startMs = Date.parse(round.startedAt);
  const lengthMs = Date.parse(round.endedAt) + 1 - startMs;
  return (
    <Page title="Debrief" isPushed accessory={<SourceTag />}>
      <Scroller>
        <View style={layout.gutter}>
          <ResultCard
            {...round}
            testID="replay-result"
            title={`${shortSymbolText(round)} · ${name}`}
          />
        </View>
        <View style={styles.chart}>
          <PoolChart
            pool={round}
            interval={interval}
            earliestMs={startMs - playedMs(kind, LEAD_IN)}
            untilMs={playheadMs({ kind, startMs })}
            fills={trades}
          />
        </View>
        <View style={layout.content}>
          <FactCard>
            <FactRow
              label="Costs paid"
              value={`${usdText(round.costsCents)} in ${countText(trades.length, 'trade')}`}
            />
            <FactRow label="Deepest drawdown" value={usdText(round.drawdownCents)} />
            <FactRow
              label="Played"
              value={`${durationText(lengthMs)} of ${durationText(playedMs(kind))}`}
            />
          </FactCard>
        </View>
        {tripsOf(briefsOf(trades)).map((trip) => (
          <TripRow key={trip.first.id} trip={trip} />
        ))}
        <View style={layout.content}>
          <OptionRow
            testID="replay-past"
            label="Past rounds, and other kinds"
            onPress={onPastRounds}
          />
          <AppText variant="caption" tone="muted">
            Holding keeps your first buy to the end of the chart, after the same costs. Sample
            prices have no pattern to find, so one round’s result is mostly luck.
          </AppText>
        </View>
      </Scroller>
      <View style={[layout.footer, layout.gutter]}>
        <Button testID="replay-start" label="Next round" busy={next.isRunning} onPress={next.run} />
      </View>
    </Page>
  );
}
