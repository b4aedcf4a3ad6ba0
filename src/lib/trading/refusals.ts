import { MAX_POSITIONS, MIN_BUY_CENTS } from '@/constants/limits';
import type { NoteProblems } from '@/lib/discipline/notes';
import type { LevelProblems } from '@/lib/exits/levels';
import {
  briefUsdText,
  countText,
  quantityText,
  percentText,
  priceText,
  usdText,
} from '@/lib/money/display';
import type { QuoteCause } from '@/lib/quotes/quoteState';
import { CAUSE_WORDS } from '@/lib/quotes/wording';
import type { Cents } from '@/types/primitives';

export type Refusal =
  | { reason: 'paused' }
  | { reason: 'quote-not-recent'; cause: QuoteCause }
  | { reason: 'other-pool' }
  | { reason: 'below-minimum' }
  | { reason: 'zero-tokens' }
  | { reason: 'more-than-cash'; cashCents: Cents }
  | { reason: 'too-many-positions' }
  | { reason: 'cap-reached'; roomCents: Cents; capCents: Cents }
  | { reason: 'notes'; problems: NoteProblems }
  | { reason: 'price-moved'; fromUsd: string; toUsd: string }
  | { reason: 'levels'; problems: LevelProblems }
  | { reason: 'exit-filled' }
  | { reason: 'no-position' }
  | { reason: 'no-price' }
  | { reason: 'not-positive' }
  | { reason: 'more-than-held'; heldQty: string }
  | { reason: 'too-large' }
  | { reason: 'superseded' }
  | { reason: 'not-saved' };

export interface RefusalWords {
  title: string;
  detail?: string;
  /** True where the typed amount is at fault, so that the words go beside its field. */
  aboutAmount?: boolean;
}

export const NOT_SAVED: Required<Pick<RefusalWords, 'title' | 'detail'>> = {
  title: 'Not saved, so nothing changed',
  detail:
    'Storage may be full. Selling a whole position still works. Free some space, or export your data and reset the portfolio in Settings.',
};

const amount = (title: string): RefusalWords => ({ title, aboutAmount: true });

export const capReachedText = (roomCents: number): string =>
  `Cap reached: ${briefUsdText(roomCents)} left`;

export function refusalWords(refusal: Refusal): RefusalWords {
  switch (refusal.reason) {
    case 'paused':
      return { title: 'No trade was made, because buying is paused' };
    case 'quote-not-recent':
      return {
        title: 'Quote no longer recent',
        detail: `${CAUSE_WORDS[refusal.cause].name}. No trade was made.`,
      };
    case 'other-pool':
      return {
        title: 'You hold this token through another pool',
        detail: 'Open it from Portfolio.',
      };
    case 'below-minimum':
      return amount(`The smallest buy is ${briefUsdText(MIN_BUY_CENTS)}.`);
    case 'zero-tokens':
      return amount('That amount buys no tokens at this price.');
    case 'more-than-cash':
      return amount(`Not enough cash: you have ${usdText(refusal.cashCents)}.`);
    case 'too-many-positions':
      return {
        title: `You have ${countText(MAX_POSITIONS, 'open position')}, which is the limit`,
        detail: 'Sell one to open another.',
      };
    case 'cap-reached':
      return amount(capReachedText(refusal.roomCents));
    case 'notes':
      return { title: 'Finish your notes to buy' };
    case 'price-moved': {
      const { fromUsd, toUsd } = refusal;
      const change = percentText((Number(toUsd) / Number(fromUsd) - 1) * 100);
      return {
        title: 'Price moved',
        detail: `${change}, from ${priceText(fromUsd)} to ${priceText(toUsd)}. Check the new preview and confirm again.`,
      };
    }
    case 'levels':
      return {
        title: 'Check your stop and target',
        detail: refusal.problems.stop ?? refusal.problems.target,
      };
    case 'exit-filled':
      return {
        title: 'An exit has just changed this position',
        detail: 'Nothing else was done. Close this and look at the position first.',
      };
    case 'no-position':
      return { title: 'You hold none of this token' };
    case 'no-price':
      return { title: 'No price available', detail: 'Selling opens as soon as one price arrives.' };
    case 'not-positive':
      return amount('Enter a quantity above zero.');
    case 'more-than-held':
      return amount(
        `That is more than you hold: ${quantityText(refusal.heldQty)}. Tap 100% to sell it all.`
      );
    case 'too-large':
      return amount('The proceeds are too large to count to the cent. Sell a smaller part.');
    case 'superseded':
      return { title: 'This ticket is no longer open', detail: 'Close it and start a new one.' };
    case 'not-saved':
      return NOT_SAVED;
  }
}
