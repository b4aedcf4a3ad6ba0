import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSimulator } from '@/hooks/useSimulator';
import { ToastCard } from '@/ui/shared/components/ToastCard';

const SHOWN_MS = 5000;

/** Announces each toast, and shows it for a while. */
export function ToastHost(): ReactNode {
  const { toasts } = useSimulator();
  const toast = useStore(toasts.store, (state) => (state.holds > 0 ? null : state.toast));
  useAnnouncement(toast ? [toast.title, toast.detail].join('. ') : undefined);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(toasts.next, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, toasts]);
  if (!toast) return null;
  const { action } = toast;
  function act(): void {
    toasts.next();
    action?.onPress();
  }
  return <ToastCard {...toast} action={action && { ...action, onPress: act }} />;
}
