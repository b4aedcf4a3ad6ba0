import type { ReactNode } from 'react';

import { usePastRoundSimulator } from '@/hooks/useReplay';
import type { StackProps } from '@/ui/navigation/routes';
import { DebriefPage } from '@/ui/screens/replay/components/DebriefPage';
import { RoundStack } from '@/ui/screens/replay/components/RoundStack';
import { useRoundStart } from '@/ui/screens/replay/useRoundStart';
import { Page } from '@/ui/shared/components/Page';

export function DebriefScreen({ route, navigation }: StackProps<'Debrief'>): ReactNode {
  const { round } = route.params;
  const simulator = usePastRoundSimulator(round);
  const next = useRoundStart(round.kind);
  if (!simulator) return <Page title="Replay" isPushed />;
  return (
    <RoundStack simulator={simulator}>
      <DebriefPage round={round} next={next} onPastRounds={() => navigation.popTo('Rounds')} />
    </RoundStack>
  );
}
