import { afterFrame } from '@/lib/delay';

// The browser's history has an entry for each open screen or dialog. An entry holds only its depth,
// and the address never changes, so a reload needs no server and the history tells nothing.
// Closing by a tap leaves the entry for the next to use, since going back could race with a reload.
let layers: { close: () => void }[] = [];

const browserDepth = (): number => (history.state as { depth?: number } | null)?.depth ?? 0;
let depth = browserDepth();

function addEntries(): void {
  while (depth < layers.length) history.pushState({ depth: (depth += 1) }, '');
}

addEventListener('popstate', () => {
  const steps = depth - browserDepth();
  depth = browserDepth();
  if (steps <= 0) return;
  // With nothing to close, Back leaves the app, past any entries that are left over.
  if (layers.length === 0) return history.go(-depth - 1);
  for (const { close } of layers.slice(-steps).reverse()) close();
  // A busy dialog stays open, and so needs its entry again.
  void afterFrame().then(addEntries);
});

/** Makes the browser's Back call `close`, newest first, until the returned function is called. */
export function onBrowserBack(close: () => void): () => void {
  const layer = { close };
  layers.push(layer);
  addEntries();
  return () => {
    layers = layers.filter((open) => open !== layer);
  };
}
