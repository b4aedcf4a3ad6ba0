import type { OtherTabs } from '@/lib/device/ports';

export const otherTabs: OtherTabs | null = null;
