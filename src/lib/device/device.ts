import { exportFile } from '@/lib/device/exportFile';
import { peers } from '@/lib/device/peers';
import type { Device } from '@/lib/device/ports';
import { signals } from '@/lib/device/signals';
import { disk } from '@/lib/storage/disk';

export const device: Device = { disk, peers, exportFile, signals };
