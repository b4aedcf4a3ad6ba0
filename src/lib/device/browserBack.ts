/** A phone's back button already reaches the navigator and each dialog. */
export function onBrowserBack(_close: () => void): () => void {
  return () => undefined;
}
