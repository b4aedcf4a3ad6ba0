import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  title: string;
  detail?: string;
  isProblem?: boolean;
  /** Such as Undo. Pressing it also ends the toast. */
  action?: { label: string; onPress(): void };
}

interface ToastState {
  toast: Toast | null;
  /** Earlier ones that were held back, and so have not been seen. */
  unseen: Toast[];
  holds: number;
}

export interface Toasts {
  store: StoreApi<ToastState>;
  show(toast: Toast): void;
  /** Ends the toast on screen, and shows one that was held back. */
  next(): void;
  /** Ends them all. */
  dismiss(): void;
  /** Keeps toasts back until the returned function is called. */
  hold(): () => void;
}

export function createToasts(): Toasts {
  const store = createStore<ToastState>(() => ({ toast: null, unseen: [], holds: 0 }));
  const addHold = (count: number): void =>
    store.setState(({ holds }) => ({ holds: holds + count }));
  return {
    store,
    show: (shown) =>
      store.setState(({ toast, unseen, holds }) => ({
        toast: { ...shown },
        unseen: toast && holds > 0 ? [...unseen, toast] : unseen,
      })),
    next: () => store.setState(({ unseen: [toast = null, ...unseen] }) => ({ toast, unseen })),
    dismiss: () => store.setState({ toast: null, unseen: [] }),
    hold() {
      addHold(1);
      return () => addHold(-1);
    },
  };
}
