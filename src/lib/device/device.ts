import { exportFile } from '@/lib/device/exportFile';
import { importFile } from '@/lib/device/importFile';
import { otherTabs } from '@/lib/device/otherTabs';
import type { Device } from '@/lib/device/ports';
import { secondCopy } from '@/lib/device/secondCopy';
import { signals } from '@/lib/device/signals';
import { disk } from '@/lib/storage/disk';

export const device: Device = { disk, secondCopy, otherTabs, exportFile, importFile, signals };
