import type { Disk } from '@/lib/device/ports';

import { fakeFiles } from './fakeFiles';

/** A disk in memory that logs the keys it reads and writes. */
export function memoryDisk(values = new Map<string, string>()) {
  const log = { reads: [] as string[], writes: [] as string[] };
  const disk: Disk = {
    async getItem(key) {
      log.reads.push(key);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      log.writes.push(key);
      values.set(key, value);
    },
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
  return Object.assign(disk, { values, log });
}

function signal(value: boolean) {
  const listeners = new Set<(value: boolean) => void>();
  return {
    set(next: boolean) {
      value = next;
      listeners.forEach((listener) => listener(next));
    },
    listen(listener: (value: boolean) => void) {
      listeners.add(listener);
      listener(value);
      return () => void listeners.delete(listener);
    },
  };
}

/** A phone whose network, foreground state and files a test controls. A disk may bring its copy. */
export function fakeDevice<Storage extends Disk>(disk: Storage & { secondCopy?: Disk }) {
  const online = signal(true);
  const foreground = signal(true);
  return {
    disk,
    secondCopy: disk.secondCopy,
    otherTabs: null,
    ...fakeFiles(),
    signals: { onOnline: online.listen, onForeground: foreground.listen },
    setOnline: online.set,
    setForeground: foreground.set,
  };
}

export function memoryReceipt() {
  let token: string | null = null;
  return { read: async () => token, write: async (next: string) => void (token = next) };
}
