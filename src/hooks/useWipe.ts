import { useSimulator } from '@/hooks/useSimulator';
import { useTask, type Task } from '@/hooks/useTask';

const UNSWEPT = {
  title: 'Some old data is still on this device',
  detail: 'It could not be removed just now. The next launch finishes that.',
  isProblem: true,
};

/** Runs Reset or Erase. The result is false where nothing changed. */
export function useWipe(kind: 'reset' | 'erase', onDone?: () => void): Task<boolean> {
  const { record, toasts } = useSimulator();
  return useTask(async () => {
    const result = await record[kind]();
    if (!result.ok) return false;
    onDone?.();
    if (!result.value.swept) toasts.show(UNSWEPT);
    return true;
  });
}
