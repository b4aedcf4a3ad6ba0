const MAX_INLINE_LENGTH = 12;

/** Cuts by code point, so that half an emoji is never left behind. */
export function clipped(text: string, maxLength: number): string {
  const points = Array.from(text.slice(0, maxLength * 2 + 2));
  return points.length <= maxLength ? text : `${points.slice(0, maxLength - 1).join('')}…`;
}

/** A symbol fit for the middle of a sentence: short, and unable to reorder the words around it. */
export function inlineSymbol(symbol: string): string {
  const short = clipped(symbol, MAX_INLINE_LENGTH);
  return /^[ -~…]*$/.test(short) ? short : `\u2068${short}\u2069`;
}
