import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useTicking } from '@/hooks/useLive';
import { candlesPlayed, playedMs, ROUND_KINDS, type Stretch } from '@/lib/replay/kinds';
import { durationText } from '@/lib/text/time';
import type { Player } from '@/stores/replay/player';
import { FinishDialog } from '@/ui/screens/replay/components/FinishDialog';
import { styles } from '@/ui/screens/replay/styles/TimeBar.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { Tap, type TapProps } from '@/ui/shared/components/Tap';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  round: Stretch;
  player: Player;
}

/** Apart from the buttons, so that a candle redraws only this. */
function Elapsed({ round }: { round: Stretch }): ReactNode {
  const step = useTicking((nowMs) => candlesPlayed(round, nowMs));
  const { kind } = round;
  const { candles } = ROUND_KINDS[kind];
  const text = `${step === 0 ? 'Start' : durationText(playedMs(kind, step))} of ${durationText(playedMs(kind))}`;
  return (
    <View style={layout.row}>
      <View
        role="progressbar"
        aria-label="Time played"
        aria-valuemin={0}
        aria-valuemax={candles}
        aria-valuenow={step}
        aria-valuetext={text}
        style={styles.track}
      >
        <View style={[styles.played, { transform: [{ scaleX: step / candles }] }]} />
      </View>
      <AppText testID="replay-time" variant="detail" tone="muted" style={styles.time}>
        {text}
      </AppText>
    </View>
  );
}

function Control({
  text,
  isMain,
  ...rest
}: Omit<TapProps, 'children'> & { text: string; isMain?: boolean }): ReactNode {
  return (
    <Tap {...rest} style={[styles.control, isMain && styles.main]}>
      <AppText
        variant="chip"
        tone={isMain ? 'mint' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {text}
      </AppText>
    </Tap>
  );
}

export function TimeBar({ round, player }: Props): ReactNode {
  const isPlaying = useStore(player.store, (state) => state.isPlaying);
  const speed = useStore(player.store, (state) => state.speed);
  const [isFinishing, setFinishing] = useState(false);
  const verb = isPlaying ? 'Pause' : 'Play';
  function askToFinish(): void {
    player.pause();
    setFinishing(true);
  }
  return (
    <View style={styles.bar}>
      <Elapsed round={round} />
      <View style={layout.row}>
        <Control
          isMain
          testID="replay-play"
          touch="act"
          text={verb}
          label={verb}
          onPress={isPlaying ? player.pause : player.play}
        />
        <Control
          repeats
          testID="replay-step"
          text="Step"
          label="Step one candle"
          onPress={() => void player.step()}
        />
        <Control
          repeats
          testID="replay-speed"
          text={`${speed}×`}
          label={`Speed ${speed}×. Change`}
          onPress={player.nextSpeed}
        />
        <Control
          testID="replay-finish"
          text="Finish"
          label="Finish the round"
          onPress={askToFinish}
        />
      </View>
      {isFinishing && <FinishDialog onFinish={player.finish} onClose={() => setFinishing(false)} />}
    </View>
  );
}
