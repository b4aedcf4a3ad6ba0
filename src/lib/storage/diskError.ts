import type { Disk } from '@/lib/device/ports';

/** Storage failed or is full. Anything else that a save throws is a bug. */
export class DiskError extends Error {}

/** For `catch`: gives null for a disk's failure, and lets a bug through. */
export function ignoreDiskError(error: unknown): null {
  if (error instanceof DiskError) return null;
  throw error;
}

function fail(cause: unknown): never {
  throw new DiskError('Storage failed', { cause });
}

export function withDiskErrors(disk: Disk): Disk {
  return {
    hasFragileIndex: disk.hasFragileIndex,
    getItem: (key) => disk.getItem(key).catch(fail),
    setItem: (key, value) => disk.setItem(key, value).catch(fail),
    multiRemove: async (keys) => (keys.length > 0 ? disk.multiRemove(keys).catch(fail) : undefined),
    getAllKeys: () => disk.getAllKeys().catch(fail),
  };
}
