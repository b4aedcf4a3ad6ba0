import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { useMomentText } from '@/hooks/useMomentText';
import { signedUsdText } from '@/lib/money/display';
import { ROUND_KINDS } from '@/lib/replay/kinds';
import { RowFrame } from '@/ui/shared/components/RowFrame';
import { Tap } from '@/ui/shared/components/Tap';
import { toneOf } from '@/ui/shared/styles/palette';
import type { ReplayRound } from '@/types/replay';

export const RoundRow = memo(function RoundRow({ round }: { round: ReplayRound }): ReactNode {
  const navigation = useNavigation();
  const momentText = useMomentText();
  const line = {
    left: `${ROUND_KINDS[round.kind].name} · ${momentText(round.playedAt)}`,
    right: `Holding ${signedUsdText(round.holdingCents)}`,
  };
  return (
    <Tap testID="round-row" label={null} onPress={() => navigation.navigate('Debrief', { round })}>
      <RowFrame
        pool={round}
        figure={signedUsdText(round.resultCents)}
        figureTone={toneOf(round.resultCents)}
        lines={[line]}
      />
    </Tap>
  );
});
