import type { PackRules } from '@/types/records';

import {
  feeOn,
  grossOfSale,
  halfEven,
  movedOverTwoPercent,
  priceText,
  quantityBought,
  quantityText,
} from './arithmetic';
import type { KnownQuote } from './marketView';
import { POOLS } from './steps';

const MINUTE_MS = 60_000;

export interface Buy {
  pool: number;
  spend: bigint;
  preview: bigint;
  hasNotes: boolean;
}

/** Prices are null where a level is not set. */
export interface Plan {
  stop: bigint | null;
  target: bigint | null;
  percent: 25 | 50 | 100;
}

interface Held {
  pool: number;
  qty: bigint;
  basis: bigint;
  plan?: Plan;
}

/** The auditor's own books. They change only by the spec's rules, never by what the app reports. */
export class Account {
  cash = 1_000_000n;
  realized = 0n;
  /** By token. */
  positions = new Map<number, Held>();
  /** One line for each history entry, oldest first. */
  lines: string[] = [];
  buyTimesMs: number[] = [];
  watched = new Set<number>();
  hasPack = false;
  rules: Partial<PackRules> = {};
  pause: { untilMs: number; lengthMs: number } | null = null;

  afterReset(): Account {
    const { watched, hasPack, rules, pause } = this;
    return Object.assign(new Account(), { watched, hasPack, rules, pause });
  }

  copy(): Account {
    const { positions, lines } = structuredClone({
      positions: [...this.positions],
      lines: this.lines,
    });
    return Object.assign(new Account(), this, { positions: new Map(positions), lines });
  }

  setRules(rules: Partial<PackRules>): void {
    if (!rules.rapidOn) this.buyTimesMs = [];
    this.rules = rules;
  }

  followClock(): void {
    if (!this.pause) return;
    this.pause.untilMs = Math.min(this.pause.untilMs, Date.now() + this.pause.lengthMs);
    if (this.pause.untilMs <= Date.now()) this.pause = null;
  }

  capRoom(pool: number): bigint | null {
    if (!this.hasPack || !this.rules.capCents) return null;
    const room = BigInt(this.rules.capCents) - (this.positionIn(pool)?.basis ?? 0n);
    return room > 0n ? room : 0n;
  }

  positionIn(pool: number) {
    return this.positions.get(POOLS[pool].token);
  }

  /** `quote` is null unless the buy's own request was answered. */
  buyRefusal({ pool, spend, preview, hasNotes }: Buy, quote: KnownQuote | null): string | null {
    if (this.pause) return 'paused';
    if (!quote?.isRecent) return 'quote-not-recent';
    if ((this.positionIn(pool)?.pool ?? pool) !== pool) return 'other-pool';
    if (spend < 100n) return spend === this.capRoom(pool) ? 'cap-reached' : 'below-minimum';
    if (spend > this.cash) return 'more-than-cash';
    if (spend > (this.capRoom(pool) ?? spend)) return 'cap-reached';
    if (this.hasPack && !hasNotes) return 'notes';
    return movedOverTwoPercent(preview, quote.price) ? 'price-moved' : null;
  }

  buy({ pool, spend }: Buy, quote: KnownQuote): void {
    const fee = feeOn(spend);
    const qty = quantityBought(spend - fee, quote.price);
    const held = this.positionIn(pool) ?? { qty: 0n, basis: 0n };
    this.positions.set(POOLS[pool].token, {
      ...held,
      pool,
      qty: held.qty + qty,
      basis: held.basis + spend,
    });
    this.cash -= spend;

    const { rapidOn, rapidCount = 0, rapidWindowMin = 0, rapidPauseMin = 0 } = this.rules;
    const nowMs = Date.now();
    if (this.hasPack && rapidOn) this.buyTimesMs = [...this.buyTimesMs.slice(-99), nowMs];
    const inWindow = (atMs: number) => atMs <= nowMs && nowMs - atMs <= rapidWindowMin * MINUTE_MS;
    const isRapid = rapidOn && this.buyTimesMs.filter(inWindow).length >= rapidCount;
    if (isRapid) this.buyTimesMs = [];
    const pause = isRapid ? this.startPause('rapid', rapidPauseMin, nowMs) : null;
    this.record('buy', pool, qty, quote, [spend, fee, null, this.hasPack, pause, 'manual', nowMs]);
  }

  sellRefusal(pool: number, qty: bigint, quote: KnownQuote | null): string | null {
    const held = this.positionIn(pool);
    if (!held) return 'no-position';
    if (held.pool !== pool) return 'other-pool';
    if (!quote) return 'no-price';
    if (qty === 0n) return 'not-positive';
    return qty > held.qty ? 'more-than-held' : null;
  }

  sell(pool: number, qty: bigint, quote: KnownQuote, trigger = 'manual', atMs = Date.now()): void {
    const held = this.positionIn(pool)!;
    const gross = grossOfSale(qty, quote.price);
    const fee = feeOn(gross);
    const basisOut = halfEven(held.basis * qty, held.qty);
    const result = gross - fee - basisOut;
    this.cash += gross - fee;
    this.realized += result;
    held.qty -= qty;
    held.basis -= basisOut;
    if (held.qty === 0n) this.positions.delete(POOLS[pool].token);

    const { lossPauseOn, lossPauseMin = 0 } = this.rules;
    const isPausing = this.hasPack && lossPauseOn && result < 0n;
    const pause = isPausing ? this.startPause('loss', lossPauseMin, atMs) : null;
    this.record('sell', pool, qty, quote, [gross, fee, result, false, pause, trigger, atMs]);
  }

  /** Looks at one tick of every pool, as someone who never looks away would. Gives what fired. */
  watchTick(atMs: number, priceOf: (pool: number) => bigint | null): string[] {
    return [...this.positions.values()].flatMap(({ pool, qty, plan }) => {
      const price = plan ? priceOf(pool) : null;
      if (!plan || price === null) return [];
      const quote: KnownQuote = { price, isRecent: true, status: 'RECENT' };
      if (plan.stop !== null && price <= plan.stop) {
        this.sell(pool, qty, quote, 'stop', atMs);
        return 'stop';
      }
      if (plan.target === null || price < plan.target) return [];
      plan.target = null;
      this.sell(pool, halfEven(qty * BigInt(plan.percent), 100n), quote, 'target', atMs);
      return plan.percent === 100 ? 'target' : 'partial target';
    });
  }

  hitCap({ pool, spend }: Buy): void {
    this.lines.push(['cap', POOLS[pool].listing.pairAddress, spend, Date.now()].join());
  }

  private startPause(reason: string, minutes: number, atMs: number): string {
    const lengthMs = minutes * MINUTE_MS;
    const untilMs = atMs + lengthMs;
    if (untilMs > (this.pause?.untilMs ?? 0)) this.pause = { untilMs, lengthMs };
    return reason;
  }

  private record(side: string, pool: number, qty: bigint, quote: KnownQuote, rest: unknown[]) {
    const { pairAddress } = POOLS[pool].listing;
    const fill = [quantityText(qty), priceText(quote.price), quote.status, !quote.isRecent];
    this.lines.push([side, pairAddress, ...fill, ...rest].join());
  }
}
