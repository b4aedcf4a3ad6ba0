import { BUSY_WAIT_MS, PROVIDER_TIMEOUT_MS } from '@/constants/limits';
import { readCandles, readPeerPrices, readPrices, readRange } from '@/lib/market/bulkReplies';
import { faultOf, MarketError, type MarketData, type ProviderRole } from '@/lib/market/marketData';
import { readListings, readPoolPage, readPools, readQuote, readTouch } from '@/lib/market/replies';
import { withoutFigures } from '@/lib/market/unpriced';
import { offlineOr } from '@/lib/offline';
import type { Pool } from '@/types/market';

export interface ConnectionReader {
  now(): number;
  isOnline(): boolean;
  /** When the provider last answered 429. */
  busySinceMs(role: ProviderRole): number | null;
  setBusySinceMs(role: ProviderRole, atMs: number): void;
}

/** What is left of the wait after a 429. A clock set back ends the wait instead of stretching it. */
export function busyWaitMs(busySinceMs: number | null, nowMs: number): number {
  if (busySinceMs === null || nowMs < busySinceMs) return 0;
  return Math.max(0, busySinceMs + BUSY_WAIT_MS - nowMs);
}

function withinTimeout<Reply>(request: Promise<Reply>): Promise<Reply> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new MarketError('timeout')), PROVIDER_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** The same provider, but one that answers with valid data or a `MarketError` within 10 s. */
export function guardMarket(provider: MarketData, connection: ConnectionReader): MarketData {
  async function ask(role: ProviderRole, request: () => Promise<unknown>): Promise<unknown> {
    if (busyWaitMs(connection.busySinceMs(role), connection.now()) > 0)
      throw new MarketError(offlineOr('busy', connection.isOnline()));
    try {
      return await withinTimeout(request());
    } catch (error) {
      const fault = faultOf(error);
      if (fault === 'busy') connection.setBusySinceMs(role, connection.now());
      throw new MarketError(offlineOr(fault, connection.isOnline()));
    }
  }

  // A bundled provider may list its pools offline, but no provider may price them.
  const askForPrices = (request: () => Promise<unknown>): Promise<unknown> =>
    connection.isOnline() ? ask('quotes', request) : Promise.reject(new MarketError('offline'));

  const listed = (pools: Pool[]): Pool[] =>
    connection.isOnline() ? pools : pools.map(withoutFigures);

  /** Guards an optional ability, if the provider has it. */
  function ability<Args extends unknown[], Reply>(
    call: ((...args: Args) => Promise<Reply>) | undefined,
    read: (reply: unknown, ...args: Args) => Reply
  ): typeof call {
    return (
      call &&
      (async (...args) => read(await askForPrices(() => call.apply(provider, args)), ...args))
    );
  }

  return {
    source: provider.source,
    async listPools(...args) {
      const page = readPoolPage(await ask('discovery', () => provider.listPools(...args)));
      return { ...page, pools: listed(page.pools) };
    },
    trending: (chain) =>
      ask('discovery', () => provider.trending(chain))
        .then(readPools)
        .then(listed),
    search: (text) => ask('discovery', () => provider.search(text)).then(readListings),
    quote: (...args) =>
      askForPrices(() => provider.quote(...args)).then((reply) =>
        readQuote(reply, connection.now())
      ),
    candles: ability(provider.candles, (reply, _pool, _interval, ...span) =>
      readCandles(reply, ...span)
    ),
    firstTouch: ability(provider.firstTouch, (reply, _pool, ...asked) =>
      readTouch(reply, ...asked)
    ),
    priceRange: ability(provider.priceRange, readRange),
    pricesAt: ability(provider.pricesAt, (reply, _pool, { length }) => readPrices(reply, length)),
    pastQuote: ability(provider.pastQuote, (reply, _pool, atMs) => readQuote(reply, atMs)),
    peerPrices: ability(provider.peerPrices, (reply, _pool, { length }) =>
      readPeerPrices(reply, length)
    ),
    replay: provider.replay,
  };
}
