import { afterFrame } from '@/lib/delay';

// The browser's history gets one entry for each open screen or dialog. An entry holds only its depth,
// and the address never changes, so a reload needs no server and the history tells nothing.
let layers: { close: () => void }[] = [];
/** The depth that a `go` of the app's own is heading for. Any other move is the user's. */
let headingFor: number | null = null;

const browserDepth = (): number => (history.state as { depth?: number } | null)?.depth ?? 0;

function matchHistory(): void {
  if (headingFor !== null) return;
  while (browserDepth() < layers.length) history.pushState({ depth: browserDepth() + 1 }, '');
  if (browserDepth() === layers.length) return;
  headingFor = layers.length;
  history.go(headingFor - browserDepth());
}

/** Once the screen is drawn, by when a layer that replaces another has done so. */
function matchSoon(): void {
  void afterFrame().then(matchHistory);
}

addEventListener('popstate', () => {
  if (browserDepth() !== headingFor)
    for (const { close } of layers.slice(browserDepth()).reverse()) close();
  headingFor = null;
  matchSoon();
});
// A reload starts on Discover, wherever the history stood.
matchSoon();

/** Makes the browser's Back call `close`, newest first, until the returned function is called. */
export function onBrowserBack(close: () => void): () => void {
  const layer = { close };
  layers.push(layer);
  matchSoon();
  return () => {
    layers = layers.filter((open) => open !== layer);
    matchSoon();
  };
}
