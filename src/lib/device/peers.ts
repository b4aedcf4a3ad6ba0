import type { Peers } from '@/lib/device/ports';

export const peers: Peers | null = null;
