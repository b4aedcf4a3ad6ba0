import { useSimulator } from '@/hooks/useSimulator';
import { useTask, type Task } from '@/hooks/useTask';
import { BILLING_MESSAGES } from '@/lib/billing/billing';
import { NOT_SAVED } from '@/lib/trading/refusals';

const SUCCESS = { purchase: 'Discipline pack unlocked', restore: 'Purchase restored' };

/** Buys or restores the pack, and says how that went. */
export function useUnlock(way: keyof typeof SUCCESS): Task<void> {
  const { pack, toasts } = useSimulator();
  return useTask(async () => {
    const result = await pack[way]();
    if (result.ok) return toasts.show({ title: SUCCESS[way] });
    const { reason } = result.refusal;
    if (reason === 'superseded') return;
    toasts.show({
      ...(reason === 'not-saved' ? NOT_SAVED : { title: BILLING_MESSAGES[reason] }),
      isProblem: true,
    });
  });
}
