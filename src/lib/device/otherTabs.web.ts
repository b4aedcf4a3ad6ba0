import type { OtherTabs } from '@/lib/device/ports';

const LOCK = 'memesim:writer';
/** A browser may hand on a lock before the write has reached the other tab's localStorage. */
const SETTLE_MS = 100;

let lease: Promise<() => void> | null = null;
let expiry: ReturnType<typeof setTimeout> | undefined;

function takeLock(): Promise<() => void> {
  return new Promise((granted) => {
    const hold = (): Promise<void> => new Promise((release) => granted(release));
    // A page served over plain HTTP to another machine has no locks, and takes turns unguarded.
    void (isSecureContext ? navigator.locks.request(LOCK, hold) : hold());
  });
}

export const otherTabs: OtherTabs | null = {
  async inTurn(task) {
    clearTimeout(expiry);
    const release = await (lease ??= takeLock());
    return task().finally(() => {
      expiry = setTimeout(() => {
        lease = null;
        release();
      }, SETTLE_MS);
    });
  },
  onWrite(listener) {
    const report = (event: StorageEvent): void => listener(event.key);
    addEventListener('storage', report);
    return () => removeEventListener('storage', report);
  },
};
