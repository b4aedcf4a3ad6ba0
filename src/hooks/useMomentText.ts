import { startOfDay } from 'date-fns/startOfDay';

import { useTicking } from '@/hooks/useLive';
import { useSimulator } from '@/hooks/useSimulator';
import { exactMomentText, momentText, sinceText } from '@/lib/text/time';

/** Words a moment by its date, or by the time into the round where the clock hides dates. */
export function useMomentText(
  precision: 'minute' | 'second' = 'minute'
): (at: string | number) => string {
  const { originMs } = useSimulator().clock;
  const todayMs = useTicking((nowMs) => startOfDay(nowMs).getTime());
  if (originMs !== null) return (at) => sinceText(at, originMs);
  return precision === 'second' ? exactMomentText : (at) => momentText(at, todayMs);
}
