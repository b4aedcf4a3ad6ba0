import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';

import { useHolding } from '@/hooks/useHolding';
import { useSimulator } from '@/hooks/useSimulator';
import { playedMs, ROUND_KINDS } from '@/lib/replay/kinds';
import { symbolText } from '@/lib/text/symbol';
import type { Player } from '@/stores/replay/player';
import type { Round } from '@/stores/replay/round';
import { PoolChart } from '@/ui/chart/PoolChart';
import { PoolLine } from '@/ui/screens/replay/components/PoolLine';
import { RoundSoFar } from '@/ui/screens/replay/components/RoundSoFar';
import { TimeBar } from '@/ui/screens/replay/components/TimeBar';
import { styles } from '@/ui/screens/replay/styles/RoundPage.styles';
import { ActionBar } from '@/ui/screens/token_detail/components/ActionBar';
import { HeadPrice } from '@/ui/screens/token_detail/components/HeadPrice';
import { CollapseNotice } from '@/ui/screens/token_detail/components/PoolNotices';
import { PositionResult } from '@/ui/screens/token_detail/components/PositionResult';
import { AppText } from '@/ui/shared/components/AppText';
import { Page } from '@/ui/shared/components/Page';
import { Scroller } from '@/ui/shared/components/Scroller';
import { PositionExits } from '@/ui/shared/connected/PositionExits';
import { QuoteLine } from '@/ui/shared/connected/QuoteLine';
import { layout } from '@/ui/shared/styles/layout';

/** The token page, fitted to one screen above a time bar. */
export function RoundPage({ round, player }: { round: Round; player: Player }): ReactNode {
  const { pool, kind, startMs } = round;
  const { quotes } = useSimulator();
  const { name, interval } = ROUND_KINDS[kind];
  const holding = useHolding(pool);
  // A ticket, or anything else that covers the chart, stops the round.
  useFocusEffect(useCallback(() => player.pause, [player]));
  const subtitle = (
    <AppText
      variant="caption"
      tone="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={1.25}
    >{`${name} · ${interval}`}</AppText>
  );
  return (
    <Page
      title={symbolText(pool)}
      subtitle={subtitle}
      isPushed
      accessory={<HeadPrice pool={pool} isStill />}
    >
      <Scroller contentContainerStyle={styles.content}>
        <View style={layout.gutter}>
          <QuoteLine testID="token-badge" pool={pool} />
          <PoolLine pool={pool} />
        </View>
        <CollapseNotice pool={pool} />
        <View style={styles.chart}>
          <PoolChart pool={pool} interval={interval} earliestMs={startMs - playedMs(kind)} />
        </View>
        <View style={styles.position}>
          {holding ? (
            <>
              <PositionResult holding={holding} />
              <PositionExits holding={holding} />
            </>
          ) : (
            <RoundSoFar />
          )}
        </View>
      </Scroller>
      <TimeBar round={round} player={player} />
      <ActionBar
        pool={pool}
        canSell={holding !== undefined}
        onRetry={() => quotes.refresh([pool])}
      />
    </Page>
  );
}
