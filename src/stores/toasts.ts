import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  title: string;
  detail?: string;
  isProblem?: boolean;
  /** Such as Undo. Pressing it also dismisses the toast. */
  action?: { label: string; onPress(): void };
}

export interface Toasts {
  store: StoreApi<{ toast: Toast | null }>;
  show(toast: Toast): void;
  dismiss(): void;
}

export function createToasts(): Toasts {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  return {
    store,
    show: (toast) => store.setState({ toast: { ...toast } }),
    dismiss: () => store.setState({ toast: null }),
  };
}
