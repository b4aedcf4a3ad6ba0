import type { Entry } from '@/types/book';

import type { Account } from './account';
import { priceText, quantityText } from './arithmetic';
import type { KnownQuote } from './marketView';
import type { App } from './runningApp';
import { POOLS } from './steps';

/** Far quicker than `expect`, which matters over a million steps. */
export function agree(rule: string, actual: unknown, expected: unknown): void {
  if (String(actual) !== String(expected))
    throw new Error(`${rule}\n  the app: ${actual}\n  the auditor: ${expected}`);
}

function lineOf(entry: Entry): string {
  if ('capHit' in entry) {
    const { pairAddress, attemptedCents, createdAt } = entry.capHit;
    return ['cap', pairAddress, attemptedCents, Date.parse(createdAt)].join();
  }
  const { trade, note, pause } = entry;
  return [
    [trade.side, trade.pairAddress, trade.qty],
    [trade.quotePriceUsd, trade.quoteStatus, trade.usedLastKnown],
    [trade.grossCents, trade.feeCents, trade.realizedPnlCents],
    [note !== undefined, pause?.reason, trade.trigger, Date.parse(trade.createdAt)],
  ].join();
}

export function auditBook(app: App, account: Account): void {
  const { book, recent } = app.root();
  const { cash, realizedPnl } = book.portfolio;
  const positions = Object.values(book.positions);
  const basis = positions.reduce((sum, { costBasis }) => sum + BigInt(costBasis), 0n);
  agree('The books balance', BigInt(cash) + basis, 1_000_000n + BigInt(realizedPnl));
  agree('Only trades move money', [cash, realizedPnl], [account.cash, account.realized]);
  agree(
    'Positions follow the trades',
    positions.map((held) => [held.pairAddress, held.qty, held.costBasis]),
    [...account.positions.values()].map((held) => [
      POOLS[held.pool].listing.pairAddress,
      quantityText(held.qty),
      held.basis,
    ])
  );
  const newest = Object.values(recent).slice(-1).map(lineOf);
  agree('History has an entry for each event', book.counts.entries, account.lines.length);
  agree('The newest entry has the right figures', newest, account.lines.slice(-1));

  const { pauseUntil, packOwned } = book.settings;
  agree('A pause ends on time', Date.parse(pauseUntil ?? ''), account.pause?.untilMs ?? NaN);
  agree('The pack is on once paid for', packOwned, account.hasPack);
  agree('The watchlist is kept', Object.keys(book.watchlist).length, account.watched.size);
}

export function auditQuote(app: App, pool: number, quote: KnownQuote | null): void {
  const { status, priceUsd } = app.state(POOLS[pool].listing);
  const expected = quote ? [quote.status, priceText(quote.price)] : ['NO_QUOTE', null];
  agree('A quote is what the provider last said', [status, priceUsd], expected);
}

export async function auditHistory(app: App, account: Account): Promise<void> {
  agree('No trade is lost', (await app.entries()).map(lineOf), account.lines);
}

export function auditPlans(app: App, account: Account): void {
  const text = (level?: bigint | null) => (level ? priceText(level) : null);
  agree(
    'Exits stand as they were set, until spent',
    Object.values(app.book().positions).map(({ exits }) => [
      exits?.stopPriceUsd,
      exits?.targetPriceUsd,
    ]),
    [...account.positions.values()].map(({ plan }) => [text(plan?.stop), text(plan?.target)])
  );
}
