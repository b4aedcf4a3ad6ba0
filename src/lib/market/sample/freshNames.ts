import { itemAt } from '@/lib/market/sample/portableMath';
import { wrap } from '@/lib/market/sample/time';
import type { Listing } from '@/types/market';

// Any mood joins any subject, so check that no pair is a known token, brand or person. The two
// counts share no factor, so neighbours differ in both words and a name is days from its repeat.
const MOODS = `Soggy Feral Wobbly Queasy Hangry Bougie Crispy Unpaid Lowkey Dizzy Stoic Janky Toasty
  Yappy Cursed Nosy Drippy Rowdy Lumpy Broke Zesty Moody Sneaky Oblong Frazzled Damp Sassy Woozy Humble
  Cranky Fussy Shook Lanky Sweaty Bouncy Cringe Snoozy Wonky Thrifty Clumsy Jumpy Scruffy Noisy Soupy
  Sheepish Spooked Overdue`.split(/\s+/);
const SUBJECTS =
  `Goose Taco Possum Bagel Llama Gremlin Shrimp Waffle Pigeon Nugget Sloth Pickle Goblin
  Walrus Donut Ferret Ramen Gecko Uncle Crab Pretzel Moose Tofu Badger Intern Squid Burrito Otter Bean
  Yeti Lobster Muffin Raccoon Potato Snail Gnome Turkey Nacho Weasel Mango Bozo Trout Noodle Alpaca
  Onion Yak Churro Beetle Sardine Gravy Emu Turnip Lemur`.split(/\s+/);

/** What people search for first. Every fifth launch takes the next of these. */
const STAPLES = ['Cat', 'Dog', 'Frog', 'Moon'];
const STAPLE_EVERY = 5;
export const STAPLE_CYCLE = STAPLES.length * STAPLE_EVERY;

export const isStaple = (launchNumber: number): boolean => launchNumber % STAPLE_EVERY === 0;

const inTurn = (words: string[], turn: number): string => itemAt(words, wrap(turn, words.length));

export function freshCaption(
  chainSeed: number,
  launchNumber: number
): Pick<Listing, 'symbol' | 'name'> {
  const mood = inTurn(MOODS, launchNumber + chainSeed);
  const subject = isStaple(launchNumber)
    ? inTurn(STAPLES, launchNumber / STAPLE_EVERY)
    : inTurn(SUBJECTS, launchNumber + chainSeed);
  return { symbol: (mood + subject).toUpperCase(), name: `${mood} ${subject}` };
}
