import type { Disk } from '@/lib/device/ports';

import type { Medium } from './medium';

/** A phone's second copy: a file for each value, on a medium that fails with the store's. */
export function secondCopyOn({ copies, steps }: Medium): Disk {
  return {
    async getItem(key) {
      if (copies.has(key)) steps.take('read');
      return copies.get(key) ?? null;
    },
    async setItem(key, value) {
      // A move removes the file that it replaces first.
      steps.take();
      copies.delete(key);
      steps.take();
      copies.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys.filter((name) => copies.has(name))) {
        steps.take();
        copies.delete(key);
      }
    },
    getAllKeys: async () => [...copies.keys()],
  };
}
