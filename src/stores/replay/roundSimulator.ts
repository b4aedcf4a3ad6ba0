import { assert } from '@/lib/assert';
import { createLocalBilling } from '@/lib/billing/localBilling';
import type { Device, Disk } from '@/lib/device/ports';
import { PAGES_PREFIX, ROOT_KEY } from '@/lib/storage/keys';
import { createSimulator, type Simulator } from '@/stores/simulator';
import type { Now } from '@/types/primitives';

type Values = Record<string, string>;

/** A disk in memory. A write of the root, which is what makes a change count, waits for `keep`. */
export function roundDisk(kept: Values = {}, keep?: (values: Values) => Promise<void>): Disk {
  const values = new Map(Object.entries(kept));
  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      if (key === ROOT_KEY) {
        const pages = [...values].filter(([name]) => name.startsWith(PAGES_PREFIX));
        await keep?.({ ...Object.fromEntries(pages), [key]: value });
      }
      values.set(key, value);
    },
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

const nothing = async (): Promise<null> => null;
const ignore = async (): Promise<void> => undefined;
const unheard = (): (() => void) => () => undefined;

/** A round is always online, has no other tabs, and touches no file. */
const NO_DEVICE: Omit<Device, 'disk'> = {
  otherTabs: null,
  exportFile: { create: () => ({ append: ignore, share: ignore }), remove: ignore },
  importFile: { choose: nothing },
  signals: { onOnline: unheard, onForeground: unheard },
};

/** A second simulator, on the host's market at another time, that shares nothing else with it. */
export function roundSimulator(host: Simulator, disk: Disk, now: Now, originMs: number): Simulator {
  const market = host.connection.market.replay?.on(now);
  assert(market, 'rounds open only on a market that can be replayed');
  return createSimulator({
    market: { ...market, source: { ...market.source, label: `Replay · ${market.source.label}` } },
    billing: createLocalBilling({ read: nothing, write: ignore }),
    device: { ...NO_DEVICE, disk },
    now,
    originMs,
  });
}
