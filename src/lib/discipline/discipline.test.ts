import { capRoomCents, withCapHit } from '@/lib/discipline/cap';
import { checkedNotes } from '@/lib/discipline/notes';
import { pauseLeftMs, withPauseSettled, withRules } from '@/lib/discipline/pauses';
import { summaryOf } from '@/lib/discipline/summary';
import { newBook, resetBook } from '@/lib/trading/book';
import { applyBuy, applySell } from '@/lib/trading/ledger';
import { refusalWords } from '@/lib/trading/refusals';
import { buyOrder, listing, moment, NOTES, NOW_MS, valueOf } from '@testing/orders';

const MINUTE = 60_000;
const pool = listing();
const fresh = newBook('test', NOW_MS);
const set = (book, settings) => ({ ...book, settings: { ...book.settings, ...settings } });
const owning = (settings = {}) => set(fresh, { packOwned: true, ...settings });
const at = (minutes) => NOW_MS + minutes * MINUTE;
const buy = (book, minutes = 0, spendCents = 10_000) =>
  applyBuy(book, buyOrder(spendCents), moment('0.5', at(minutes)));
const sell = (book, price, minutes = 0) =>
  applySell(book, { pool, qty: '50' }, moment(price, at(minutes)));
const bought = (book, ...minutes) =>
  minutes.reduce((last, minute) => valueOf(buy(last, minute)).book, book);
const lossPaused = valueOf(sell(bought(owning({ lossPauseOn: true }), 0), '0.4')).book;

describe('pack on', () => {
  const blank = { ...buyOrder(10_000), notes: { thesis: '', invalidation: '' } };

  test('means owned: notes are required, and nothing else applies until it is set', () => {
    expect(applyBuy(owning(), blank, moment('0.5')).refusal.reason).toBe('notes');
    const { book } = valueOf(sell(bought(owning(), 0, 0, 0, 0), '0.1'));
    expect([pauseLeftMs(book, NOW_MS), capRoomCents(book, pool)]).toEqual([0, null]);
  });

  test('without it no rule applies and no note is kept', () => {
    const unowned = set(fresh, { capCents: 100, lossPauseOn: true, rapidOn: true });
    expect(valueOf(applyBuy(unowned, blank, moment('0.5'))).entries[0].note).toBeUndefined();
    expect(pauseLeftMs(valueOf(sell(bought(unowned, 0, 0, 0), '0.1')).book, NOW_MS)).toBe(0);
  });
});

test('defaults', () => {
  expect(fresh.settings).toMatchObject({
    capCents: null,
    lossPauseOn: false,
    lossPauseMin: 15,
    rapidOn: false,
    rapidCount: 3,
    rapidWindowMin: 5,
    rapidPauseMin: 15,
  });
});

describe('cap', () => {
  const book = valueOf(buy(owning({ capCents: 20_000 }), 0, 15_000)).book;
  const message = (capCents) => refusalWords(buy(set(book, { capCents })).refusal).title;

  test('can be reached exactly', () => {
    expect([buy(book, 0, 5000).ok, buy(book, 0, 5001).ok]).toEqual([true, false]);
  });

  test('names the room left, never below $0, dropping the cents of whole dollars', () => {
    expect([20_000, 20_050, 100].map(message)).toEqual([
      'Cap reached: $50 left',
      'Cap reached: $50.50 left',
      'Cap reached: $0 left',
    ]);
  });

  test.each([
    [15_000, 0, 'Cap reached: $0 left'],
    [15_040, 40, 'Cap reached: $0.40 left'],
    [20_000, 0, 'The smallest buy is $1.'],
  ])('at %d, a buy of %d cents says "%s"', (capCents, spendCents, title) =>
    expect(refusalWords(buy(set(book, { capCents }), 0, spendCents).refusal).title).toBe(title)
  );

  test('is kept for each token', () =>
    expect(capRoomCents(book, listing(2, { symbol: 'FROG' }))).toBe(20_000));

  test('a hit is a record of its own, and moves no money', () => {
    const hit = withCapHit(book, pool, { attemptedCents: 10_000, capCents: 20_000 }, NOW_MS);
    expect(hit.entries[0].capHit).toMatchObject({
      symbol: 'FROG',
      attemptedCents: 10_000,
      capCents: 20_000,
    });
    expect([hit.book.portfolio, hit.book.counts.trades]).toEqual([book.portfolio, 1]);
  });
});

describe('loss', () => {
  test.each([
    ['0.5', -62, 15 * MINUTE],
    ['0.5125', 0, 0],
    ['0.6', 432, 0],
  ])('a sell at %s realizes %d and pauses for %d ms', (price, realized, pauseMs) => {
    const {
      book,
      entries: [entry],
    } = valueOf(sell(bought(owning({ lossPauseOn: true }), 0), price));
    expect([entry.trade.realizedPnlCents, pauseLeftMs(book, NOW_MS)]).toEqual([realized, pauseMs]);
  });

  test('blocks buys until it ends, and never a sell', () => {
    expect([
      buy(lossPaused, 14.99).ok,
      buy(lossPaused, 15).ok,
      sell(lossPaused, '0.6', 1).ok,
    ]).toEqual([false, true, true]);
  });
});

describe('rapid buying', () => {
  const rapid = owning({ rapidOn: true, rapidPauseMin: 1 });

  test('the Nth buy succeeds and starts the pause', () => {
    const {
      book,
      entries: [entry],
    } = valueOf(buy(bought(rapid, 0, 1), 5));
    expect([entry.pause.reason, pauseLeftMs(book, at(5))]).toEqual(['rapid', MINUTE]);
  });

  test('buys outside the window do not count', () => {
    expect(pauseLeftMs(bought(rapid, 0, 1, 5.01), at(5.01))).toBe(0);
  });

  test('buys from before it was last switched on do not count', () => {
    const switched = (book, ...states) =>
      states.reduce((last, rapidOn) => withRules(last, { rapidOn }), book);
    const afterOneMore = (book) => pauseLeftMs(bought(book, 1), at(1));
    expect(afterOneMore(switched(bought(switched(rapid, false), 0, 0), true))).toBe(0);
    expect(afterOneMore(switched(bought(rapid, 0, 0), false, true))).toBe(0);
    expect(afterOneMore(switched(bought(rapid, 0, 0), true))).toBe(MINUTE);
  });

  test('only later buys count toward the next pause', () => {
    expect(pauseLeftMs(bought(rapid, 0, 0, 0, 1, 1), at(1))).toBe(0);
    expect(pauseLeftMs(bought(rapid, 0, 0, 0, 1, 1, 1), at(1))).toBe(MINUTE);
  });
});

test.each([
  [1, 14],
  [60, 60],
])(
  'overlap: a %d-minute trigger a minute in leaves %d minutes, and is an event',
  (lossPauseMin, left) => {
    const {
      book,
      entries: [entry],
    } = valueOf(sell(set(lossPaused, { lossPauseMin }), '0.4', 1));
    expect(pauseLeftMs(book, at(1))).toBe(left * MINUTE);
    expect(Date.parse(entry.pause.endsAt)).toBe(at(1 + lossPauseMin));
    expect(Date.parse(entry.pause.resumesAt ?? entry.pause.endsAt)).toBe(at(1 + left));
  }
);

test('a running pause stands when its toggle is switched off, and through Reset', () => {
  expect(buy(set(lossPaused, { lossPauseOn: false }), 1).refusal).toEqual({ reason: 'paused' });
  expect(buy(resetBook(lossPaused), 1).refusal).toEqual({ reason: 'paused' });
});

describe('clock set back', () => {
  test('a pause lasts no longer than its length from that moment', () => {
    const settled = withPauseSettled(lossPaused, at(-600));
    expect(
      [at(-600), at(-586), at(-585)].map((nowMs) => pauseLeftMs(settled, nowMs) / MINUTE)
    ).toEqual([15, 1, 0]);
  });

  test('an ended pause does not come back', () => {
    expect(pauseLeftMs(withPauseSettled(lossPaused, at(16)), at(1))).toBe(0);
  });
});

describe('notes', () => {
  test.each([
    ['9 letters in spaces', '  123456789  ', false],
    ['10 letters', '1234567890', true],
    ['9 emoji', '🐸'.repeat(9), false],
    ['500 emoji', '🐸'.repeat(500), true],
    ['501 letters', 'x'.repeat(501), false],
    ['a megabyte', 'x'.repeat(1e6), false],
  ])('%s', (_name, thesis, ok) => expect(checkedNotes({ ...NOTES, thesis }).ok).toBe(ok));

  test('are stored trimmed, with their trade', () => {
    const order = { ...buyOrder(100), notes: { ...NOTES, thesis: '\n <b>it climbs</b> ' } };
    const { note, trade } = valueOf(applyBuy(owning(), order, moment('0.5'))).entries[0];
    expect(note).toMatchObject({ thesis: '<b>it climbs</b>', tradeId: trade.id });
  });
});

describe('summary', () => {
  test('counts every sell, partial ones too, and a result of 0 as no win', () => {
    const plain = valueOf(buy(fresh));
    const noted = valueOf(buy(set(plain.book, { packOwned: true, lossPauseOn: true })));
    const sells = ['0.6', '0.5125', '0.4', '0.5'].map(
      (price) => valueOf(sell(noted.book, price)).entries[0]
    );
    const hit = withCapHit(fresh, pool, { attemptedCents: 100, capCents: 100 }, NOW_MS).entries[0];
    expect(summaryOf([plain.entries[0], noted.entries[0], hit, ...sells])).toEqual({
      tradeCount: 6,
      winPercent: 25,
      realizedCents: 432n - 556n - 62n,
      thesisPercent: 50,
      pauseCount: 2,
      capHitCount: 1,
      largestLossCents: -556,
    });
  });

  test('has no ratio of nothing', () => {
    expect(summaryOf([])).toMatchObject({
      winPercent: null,
      thesisPercent: null,
      largestLossCents: null,
    });
  });
});
