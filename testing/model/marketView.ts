import { priceAt, type Reply } from './steps';

export interface KnownQuote {
  price: bigint;
  isRecent: boolean;
  status: 'RECENT' | 'STALE' | 'NO_QUOTE';
}

export interface Request {
  pool: number;
  order: number;
  /** False where the app must not trouble the provider: offline, or waiting out a 429. */
  isSent: boolean;
  life: object | null;
}

/** The auditor's own account of what the provider has said, and what that makes of each quote. */
export function createMarketView() {
  let said = new Map<number, { price: bigint; atMs: number; isWithdrawn: boolean }>();
  let answeredBy = new Map<number, number>();
  let latest = { order: 0, isUnreachable: false };
  let busyAtMs = -Infinity;
  let orders = 0;
  let life: object | null = null;
  let latestQuoteMs = 0;

  const counts = (request: Request): boolean => life !== null && request.life === life;

  function noteOutcome(request: Request, isUnreachable: boolean): void {
    if (counts(request) && request.order > latest.order)
      latest = { order: request.order, isUnreachable };
  }

  const view = {
    online: true,
    latestTradeMs: 0,

    isClockBack: (): boolean => Math.max(latestQuoteMs, view.latestTradeMs) - Date.now() > 300_000,

    acceptClock(): void {
      [latestQuoteMs, view.latestTradeMs] = [0, Date.now()];
    },

    ask(pool: number): Request {
      const sinceBusyMs = Date.now() - busyAtMs;
      const isBusy = sinceBusyMs >= 0 && sinceBusyMs < 30_000;
      const request = { pool, order: (orders += 1), isSent: view.online && !isBusy, life };
      if (view.online && isBusy) noteOutcome(request, false);
      return request;
    },

    /** Null is a timeout. */
    hear(request: Request, reply: Reply | null): void {
      if (!reply || reply.kind === 'error') {
        if (reply?.fault === 'busy') busyAtMs = Date.now();
        if (view.online) noteOutcome(request, reply?.fault === 'unreachable');
        return;
      }
      noteOutcome(request, false);
      const { pool, order } = request;
      if (!counts(request) || order < (answeredBy.get(pool) ?? 0)) return;
      answeredBy.set(pool, order);
      const before = said.get(pool);
      if (before && view.isClockBack()) return;
      if (reply.kind === 'price') {
        latestQuoteMs = Math.max(latestQuoteMs, Date.now());
        const atMs = Date.now() - reply.ageMs;
        said.set(pool, { price: priceAt(pool, reply.level), atMs, isWithdrawn: false });
      } else if (before) before.isWithdrawn = true;
    },

    quote(pool: number): KnownQuote | null {
      const last = said.get(pool);
      if (!last) return null;
      const ageMs = Date.now() - last.atMs;
      const isCutOff = !view.online || latest.isUnreachable;
      const isYoung = ageMs >= -5000 && ageMs <= 60_000 && !view.isClockBack();
      const isRecent = !isCutOff && !last.isWithdrawn && isYoung;
      const lesser = last.isWithdrawn && !isCutOff ? 'NO_QUOTE' : 'STALE';
      return { price: last.price, isRecent, status: isRecent ? 'RECENT' : lesser };
    },

    restart(): void {
      latest = { order: 0, isUnreachable: false };
      busyAtMs = -Infinity;
    },

    /** At the age gate and at Erase. */
    startOver(isAlive: boolean): void {
      [said, answeredBy] = [new Map(), new Map()];
      latest = { order: 0, isUnreachable: false };
      latestQuoteMs = view.latestTradeMs = 0;
      life = isAlive ? {} : null;
    },
  };
  return view;
}
