import { useProgressTask, type ProgressTask } from '@/hooks/useProgressTask';
import { useSimulator } from '@/hooks/useSimulator';
import type { Wiped } from '@/stores/record';

const UNSWEPT = {
  title: 'Some old data is still on this device',
  detail: 'It could not be removed just now. The next launch finishes that.',
  isProblem: true,
};

/** Runs Reset, Erase or an import. The result is false where nothing changed. */
export function useWipe(
  wipe: (onProgress: (share: number) => void) => Promise<Wiped>,
  onDone?: () => void
): ProgressTask<boolean> {
  const { toasts } = useSimulator();
  return useProgressTask(async (onProgress) => {
    const result = await wipe(onProgress);
    if (!result.ok) return false;
    onDone?.();
    if (!result.value.swept) toasts.show(UNSWEPT);
    return true;
  });
}
