import type { Disk, OtherTabs } from '@/lib/device/ports';

import { memoryDisk } from '../fakeDevice';

/** One origin's storage and lock. As in a browser, a tab hears of another's write only later. */
export function createOrigin(values?: Map<string, string>) {
  const shared = memoryDisk(values);
  const listeners = new Map<Disk, (key: string) => void>();
  const unheard: (() => void)[] = [];
  let lock: Promise<unknown> = Promise.resolve();

  function announce(writer: Disk, key: string): void {
    for (const [tab, listener] of listeners) if (tab !== writer) unheard.push(() => listener(key));
  }

  return {
    disk: shared,
    deliverEvents: () => unheard.splice(0).forEach((deliver) => deliver()),
    openTab(): { disk: Disk; otherTabs: OtherTabs } {
      const disk: Disk = {
        ...shared,
        setItem: (key, value) => shared.setItem(key, value).then(() => announce(disk, key)),
        multiRemove: (keys) =>
          shared.multiRemove(keys).then(() => keys.forEach((key) => announce(disk, key))),
      };
      const otherTabs: OtherTabs = {
        inTurn(task) {
          const turn = lock.then(task);
          lock = turn.catch(() => undefined);
          return turn;
        },
        onWrite(listener) {
          listeners.set(disk, listener);
          return () => void listeners.delete(disk);
        },
      };
      return { disk, otherTabs };
    },
  };
}
