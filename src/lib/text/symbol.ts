import { shortAddress } from '@/lib/text/address';
import type { Listing, PoolRef } from '@/types/market';

const MAX_CAPTION_LENGTH = 100;
const MAX_INLINE_LENGTH = 12;

const PLAIN = /^[ -~…]*$/;
const BLANKS = /[\t-\r\u0085\u2028\u2029\u2800]/g;
const INVISIBLE = /[\p{Cc}\p{Default_Ignorable_Code_Point}\ufff9-\ufffb]/gu;
/** Joiners, variation selectors and flag tags shape the emoji or letter before them. */
const SHAPING = /^(?:\u200c|\u200d|\ufe0e|\ufe0f|[\u{e0020}-\u{e007f}])$/u;
const STACKED_MARKS = /(\p{M}{3})\p{M}+/gu;

type Named = Pick<PoolRef, 'symbol' | 'tokenAddress'>;

/** Cuts by code point, so that half an emoji is never left behind. */
function clipped(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const points = Array.from(text.slice(0, maxLength * 2 + 2));
  return points.length <= maxLength ? text : `${points.slice(0, maxLength - 1).join('')}…`;
}

const singleSpaced = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** Only what can be seen, in its plainest form: the way to compare two texts. */
export function visibleText(text: string): string {
  return singleSpaced(
    PLAIN.test(text) ? text : text.replace(BLANKS, ' ').replace(INVISIBLE, '').normalize('NFKC')
  );
}

/** A provider's text on one line, with nothing that hides, reorders or towers. It may be empty. */
export function safeText(text: string): string {
  if (PLAIN.test(text)) return clipped(singleSpaced(text), MAX_CAPTION_LENGTH);
  const shown = text
    .replace(BLANKS, ' ')
    .replace(INVISIBLE, (character) => (SHAPING.test(character) ? character : ''))
    .replace(STACKED_MARKS, '$1');
  const caption = clipped(singleSpaced(shown), MAX_CAPTION_LENGTH);
  return visibleText(caption) && caption;
}

/** Right-to-left letters then cannot reorder what stands around them, on any platform. */
const isolated = (text: string): string => (PLAIN.test(text) ? text : `\u2068${text}\u2069`);

/** How a symbol is shown, whoever stored it. A blank one shows as the short address. */
export function symbolText({ symbol, tokenAddress }: Named): string {
  return isolated(safeText(symbol) || shortAddress(tokenAddress));
}

/** `symbolText`, cut to fit the middle of a sentence. */
export function shortSymbolText({ symbol, tokenAddress }: Named): string {
  return isolated(clipped(safeText(symbol) || shortAddress(tokenAddress), MAX_INLINE_LENGTH));
}

export const nameText = ({ name }: Pick<Listing, 'name'>): string =>
  isolated(safeText(name) || 'No name');

/** Without spaces, or the dollar sign that people put before a symbol. */
export const squeezed = (text: string): string => text.replace(/^\$| /g, '');

/** Equal for two symbols that a reader cannot tell apart by more than case. */
export const symbolKey = (symbol: string): string => squeezed(visibleText(symbol)).toLowerCase();
