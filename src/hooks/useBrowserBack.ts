import { useEffect, useEffectEvent } from 'react';

import { onBrowserBack } from '@/lib/device/browserBack';

/** While `isOpen`, a browser's Back closes this instead of leaving the app. */
export function useBrowserBack(close: () => void, isOpen = true): void {
  const closeNow = useEffectEvent(close);
  useEffect(() => (isOpen ? onBrowserBack(() => closeNow()) : undefined), [isOpen]);
}
