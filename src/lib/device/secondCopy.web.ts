import type { Disk } from '@/lib/device/ports';

/** A browser clears all of a site's storage at once, so a second copy there would save nothing. */
export const secondCopy: Disk | undefined = undefined;
