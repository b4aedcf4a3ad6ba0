import type { Disk } from '@/lib/device/ports';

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

/** A phone whose network, foreground state and export file a test controls. */
export function fakeDevice<Storage extends Disk>(disk: Storage) {
  const online = signal(true);
  const foreground = signal(true);
  const exportFile = {
    text: null as string | null,
    share: async (parts: string[]) => void (exportFile.text = parts.join('')),
    remove: async () => void (exportFile.text = null),
  };
  return {
    disk,
    otherTabs: null,
    exportFile,
    signals: { onOnline: online.listen, onForeground: foreground.listen },
    setOnline: online.set,
    setForeground: foreground.set,
  };
}

export function memoryReceipt() {
  let token: string | null = null;
  return { read: async () => token, write: async (next: string) => void (token = next) };
}
