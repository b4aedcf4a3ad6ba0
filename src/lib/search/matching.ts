import { comparableAddress } from '@/lib/market/identity';
import { squeezed, visibleText } from '@/lib/text/symbol';
import type { Listing, PoolRef } from '@/types/market';

type Caption = Pick<Listing, 'symbol' | 'name'>;

/** The start of a short address, as rows show it. */
const MIN_ADDRESS_PART = 6;
const MIN_WHOLE_ADDRESS = 32;

/** Case, accents and hidden characters make no difference to a search. */
function folded(text: string): string {
  return visibleText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Gives how well a caption fits a term, whose words may come in any order. Lower is closer. */
export function captionRanker(term: string): (caption: Caption) => number | null {
  const words = folded(term).split(' ');
  const whole = squeezed(words.join(''));
  if (whole === '') return () => null;
  return (caption) => {
    const symbol = squeezed(folded(caption.symbol));
    if (symbol === whole) return 0;
    if (symbol.startsWith(whole)) return 1;
    if (symbol.includes(whole)) return 2;
    const both = `${symbol} ${squeezed(folded(caption.name))}`;
    return words.every((word) => both.includes(word)) ? 3 : null;
  };
}

/** Gives a test for a whole address, its start, or its two ends. Null if the term is none of those. */
export function addressTester(term: string): ((pool: PoolRef) => boolean) | null {
  const [, start, end = ''] = /^([\da-z]+)(?:[.…]+([\da-z]+))?$/i.exec(term) ?? [];
  if (!start || start.length + end.length < MIN_ADDRESS_PART) return null;
  return ({ chainId, tokenAddress, pairAddress }) => {
    const comparable = (text: string): string =>
      start.length < MIN_WHOLE_ADDRESS ? text.toLowerCase() : comparableAddress(chainId, text);
    const [head, tail] = [comparable(start), comparable(end)];
    return [comparable(tokenAddress), comparable(pairAddress)].some(
      (address) =>
        (address.startsWith(head) || address.startsWith(`0x${head}`)) && address.endsWith(tail)
    );
  };
}

/** The items that have a rank, closest first, and otherwise in their order. */
export function byRank<Item>(
  items: readonly Item[],
  rankOf: (item: Item) => number | null
): Item[] {
  return items
    .flatMap((item) => {
      const rank = rankOf(item);
      return rank === null ? [] : { item, rank };
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}

export function matching<Item extends Listing>(listings: readonly Item[], term: string): Item[] {
  const rankOf = captionRanker(term);
  const hasAddress = addressTester(term);
  return byRank(listings, (listing) => (hasAddress?.(listing) ? 0 : rankOf(listing)));
}
