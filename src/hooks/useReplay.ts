import { useQuery } from '@tanstack/react-query';

import { useRoot } from '@/hooks/useLive';
import { useSimulator } from '@/hooks/useSimulator';
import { resetKey } from '@/lib/trading/book';
import { pastRoundSimulator } from '@/stores/replay/pastRound';
import type { Simulator } from '@/stores/simulator';
import type { ReplayRound } from '@/types/replay';

/** For a value that belongs to one visit to a screen. */
const PER_VISIT = { staleTime: Infinity, gcTime: 0, structuralSharing: false, throwOnError: true };

/** Undefined until they are read. */
export function usePastRounds(): { rounds: ReplayRound[]; damaged: number } | undefined {
  const { record } = useSimulator();
  const root = useRoot();
  return useQuery({
    ...PER_VISIT,
    queryKey: ['rounds', resetKey(root.book), root.roundCount],
    queryFn: () => record.rounds.list(root),
  }).data;
}

export function usePastRoundSimulator(round: ReplayRound): Simulator | undefined {
  const host = useSimulator();
  return useQuery({
    ...PER_VISIT,
    queryKey: ['round', round.id],
    queryFn: () => pastRoundSimulator(host, round),
  }).data;
}
