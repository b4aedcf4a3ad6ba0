import { SEARCH_LENGTH } from '@/constants/limits';
import { visibleText } from '@/lib/text/symbol';
import { done, refused, type Outcome } from '@/types/outcome';

/** What to ask the provider for: one phrase, or each address in a link. */
export type SearchTerms = readonly string[];

/** Room for a link, or for a message around an address. */
const MAX_PASTE_LENGTH = 2000;
const MAX_ADDRESSES = 4;

const EVM_ADDRESS = /^(?:0x)?([\da-f]{40})$/i;
const SOLANA_ADDRESS = /^[1-9A-HJ-NP-Za-km-z]{32,44}$/;
/** What a token is paired with, or its chain, as written beside a symbol. */
const PAIRING = /^(?:w?sol|w?eth|w?bnb|usd[ct]?|base|solana|ethereum|bsc)$/;
const PUNCTUATION_AROUND = /^[$#@"'“”‘’(«.,:;!?-]+|["'“”‘’)».,:;!?-]+$/g;

function addressIn(word: string): string[] {
  const digits = EVM_ADDRESS.exec(word)?.[1];
  if (digits) return [`0x${digits.toLowerCase()}`];
  return SOLANA_ADDRESS.test(word) ? [word] : [];
}

function addressesIn(text: string): string[] {
  const found = text.split(/%[\da-f]{2}|[^\da-z]/i).flatMap(addressIn);
  // An address that was wrapped onto a second line. A long name has no digits.
  const mended = /^\S+ \S+$/.test(text) && /\d/.test(text) ? addressIn(text.replace(' ', '')) : [];
  return [...new Set([...mended, ...found])].slice(0, MAX_ADDRESSES);
}

function phraseIn(text: string): string {
  const sides = text.split('/').map((side) =>
    side
      .split(/ |-(?=[a-z]+$)/)
      .map((word) => word.replace(PUNCTUATION_AROUND, ''))
      .filter(Boolean)
  );
  const named = sides.map((words) => words.filter((word) => !PAIRING.test(word)));
  return [...named, ...sides].find((words) => words.length > 0)?.join(' ') ?? text;
}

/** Turns whatever was typed or pasted into a query. Texts that mean the same give the same one. */
export function searchTermsOf(typed: string): Outcome<SearchTerms, 'short' | 'long'> {
  if (typed.length > MAX_PASTE_LENGTH) return refused('long');
  const text = visibleText(typed);
  const addresses = addressesIn(text);
  if (addresses.length > 0) return done(addresses);

  const { length } = Array.from(text);
  if (length > SEARCH_LENGTH.max) return refused('long');
  return length < SEARCH_LENGTH.min ? refused('short') : done([phraseIn(text.toLowerCase())]);
}
