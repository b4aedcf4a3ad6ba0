import type { Now } from '@/types/primitives';

/** The only reading of the device's clock. Everything else is handed a `Now`. */
export const deviceNow: Now = () => Date.now();
