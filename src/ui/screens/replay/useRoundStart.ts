import { useNavigation } from '@react-navigation/native';

import { useSimulator } from '@/hooks/useSimulator';
import { useTask, type Task } from '@/hooks/useTask';
import { NOT_SAVED } from '@/lib/trading/refusals';
import { startRound } from '@/stores/replay/storedRound';
import type { StackProps } from '@/ui/navigation/routes';
import type { RoundKind } from '@/types/market';

/** Draws a round and goes to it, so that Back from there leads to the tabs. */
export function useRoundStart(kind: RoundKind): Task<void> {
  const host = useSimulator();
  const navigation = useNavigation<StackProps<'Rounds'>['navigation']>();
  return useTask(async () => {
    const started = await startRound(host, kind);
    if (!started.ok) return host.toasts.show({ ...NOT_SAVED, isProblem: true });
    if (!navigation.isFocused()) return;
    navigation.popToTop();
    navigation.navigate('Round');
  });
}
