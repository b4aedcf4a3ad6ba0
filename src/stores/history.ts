import type { Device } from '@/lib/device/ports';
import { createHistory as historyOn, type History } from '@/lib/storage/history';
import { createSafeDisk } from '@/lib/storage/safeDisk';
import { createTokenIndex } from '@/lib/storage/tokenIndex';

export type { History };

export function createHistory(device: Device): History {
  const disk = createSafeDisk(device.disk, device.secondCopy);
  return historyOn(
    disk,
    createTokenIndex(disk, () => {})
  );
}
