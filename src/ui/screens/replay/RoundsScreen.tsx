import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { usePastRounds } from '@/hooks/useReplay';
import { countText, usdText } from '@/lib/money/display';
import { roundTotals } from '@/lib/replay/results';
import { KindChoice } from '@/ui/screens/replay/components/KindChoice';
import { ResultCard } from '@/ui/screens/replay/components/ResultCard';
import { RoundRow } from '@/ui/screens/replay/components/RoundRow';
import { useRoundStart } from '@/ui/screens/replay/useRoundStart';
import { AppText } from '@/ui/shared/components/AppText';
import { Button } from '@/ui/shared/components/Button';
import { Notice } from '@/ui/shared/components/Notice';
import { Page } from '@/ui/shared/components/Page';
import { RowList } from '@/ui/shared/components/RowList';
import { SectionHeading } from '@/ui/shared/components/SectionHeading';
import { SourceTag } from '@/ui/shared/connected/SourceTag';
import { layout } from '@/ui/shared/styles/layout';
import type { RoundKind } from '@/types/market';

export function RoundsScreen(): ReactNode {
  const [kind, setKind] = useState<RoundKind>('fresh');
  const start = useRoundStart(kind);
  const past = usePastRounds();
  const rounds = useMemo(() => [...(past?.rounds ?? [])].reverse(), [past]);
  const totals = useMemo(() => roundTotals(rounds), [rounds]);
  const header = (
    <View style={layout.content}>
      <AppText variant="prose" tone="muted">
        Trade a hidden stretch of one pool’s past in about three minutes, with a separate $10,000.
      </AppText>
      <KindChoice chosen={kind} onChoose={setKind} />
      {!!past?.damaged && (
        <Notice
          kind="caution"
          title={`${countText(past.damaged, 'past round')} could not be read`}
          detail="The totals leave that out."
        />
      )}
      {rounds.length > 0 && (
        <>
          <SectionHeading text="Past rounds" />
          <ResultCard
            {...totals}
            testID="replay-total"
            title={`${countText(rounds.length, 'round')}, after ${usdText(totals.costsCents)} in costs`}
          />
        </>
      )}
    </View>
  );
  return (
    <Page title="Replay" isPushed accessory={<SourceTag />}>
      <RowList
        data={rounds}
        ListHeaderComponent={header}
        renderItem={({ item }) => <RoundRow round={item} />}
      />
      <View style={[layout.footer, layout.gutter]}>
        <Button
          testID="replay-start"
          label="Start a round"
          busy={start.isRunning}
          onPress={start.run}
        />
      </View>
    </Page>
  );
}
