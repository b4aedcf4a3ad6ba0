import { exportFile } from '@/lib/device/exportFile';
import { otherTabs } from '@/lib/device/otherTabs';
import type { Device } from '@/lib/device/ports';
import { signals } from '@/lib/device/signals';
import { disk } from '@/lib/storage/disk';

export const device: Device = { disk, otherTabs, exportFile, signals };
