import { useEffect, useState, type ReactNode } from 'react';

import { useSimulator } from '@/hooks/useSimulator';
import { NOT_SAVED } from '@/lib/trading/refusals';
import { createPlayer, type Player } from '@/stores/replay/player';
import { openRound, type Round } from '@/stores/replay/round';
import type { StackProps } from '@/ui/navigation/routes';
import { RoundPage } from '@/ui/screens/replay/components/RoundPage';
import { RoundStack } from '@/ui/screens/replay/components/RoundStack';
import { Page } from '@/ui/shared/components/Page';

const PROBLEMS = {
  none: null,
  dropped: {
    title: 'The round in progress could not be read',
    detail: 'It was dropped. Nothing else was lost.',
  },
  superseded: { title: 'This round has moved on in another window' },
  'not-saved': NOT_SAVED,
};

export function RoundScreen({ navigation }: StackProps<'Round'>): ReactNode {
  const host = useSimulator();
  const [open, setOpen] = useState<{ round: Round; player: Player } | null>(null);

  useEffect(() => {
    const stops: (() => void)[] = [];
    let isShown = true;
    function tell({ reason }: { reason: keyof typeof PROBLEMS }, { toasts } = host): void {
      if (PROBLEMS[reason]) toasts.show({ ...PROBLEMS[reason], isProblem: true });
    }
    void openRound(host).then((opened) => {
      if (!isShown) return;
      if (!opened.ok) {
        tell(opened.refusal);
        return navigation.replace('Rounds');
      }
      const round = opened.value;
      if (round.finishedOnOpening)
        return navigation.replace('Debrief', { round: round.finishedOnOpening });
      const player = createPlayer(round, (refusal) => {
        if (refusal.reason === 'not-saved') return tell(refusal, round.simulator);
        tell(refusal);
        if (isShown) navigation.popToTop();
      });
      stops.push(
        player.pause,
        player.store.subscribe(
          ({ finished }) => finished && navigation.replace('Debrief', { round: finished })
        ),
        host.connection.store.subscribe(({ foreground }) => foreground || player.pause())
      );
      setOpen({ round, player });
    });
    return () => {
      isShown = false;
      stops.reverse().forEach((stop) => stop());
    };
  }, [host, navigation]);

  if (!open) return <Page title="Replay" isPushed />;
  return (
    <RoundStack simulator={open.round.simulator}>
      <RoundPage {...open} />
    </RoundStack>
  );
}
