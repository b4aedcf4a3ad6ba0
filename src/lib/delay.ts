export function delay(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/** Resolves once the next frame has been drawn. */
export function afterFrame(): Promise<void> {
  return new Promise(requestAnimationFrame).then(() => delay(0));
}

const SLICE_MS = 30;

/** Await the result in a long loop. It lets the screen draw, as a browser's storage never does. */
export function createYielder(): () => Promise<void> {
  let sinceMs = performance.now();
  return async () => {
    if (performance.now() - sinceMs < SLICE_MS) return;
    await delay(0);
    sinceMs = performance.now();
  };
}
