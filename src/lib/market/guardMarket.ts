import { BUSY_WAIT_MS, PROVIDER_TIMEOUT_MS } from '@/constants/limits';
import { faultOf, MarketError, type MarketData, type ProviderRole } from '@/lib/market/marketData';
import {
  readHistory,
  readListings,
  readPoolPage,
  readPools,
  readQuote,
} from '@/lib/market/replies';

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
      throw new MarketError('busy');
    try {
      return await withinTimeout(request());
    } catch (error) {
      const fault = faultOf(error);
      if (fault === 'busy') connection.setBusySinceMs(role, connection.now());
      throw new MarketError(connection.isOnline() ? fault : 'offline');
    }
  }

  // A bundled provider may list its pools offline, but no provider may price them.
  const askForPrices = (request: () => Promise<unknown>): Promise<unknown> =>
    connection.isOnline() ? ask('quotes', request) : Promise.reject(new MarketError('offline'));

  const history = provider.history?.bind(provider);
  return {
    source: provider.source,
    listPools: (...args) => ask('discovery', () => provider.listPools(...args)).then(readPoolPage),
    trending: (chain) => ask('discovery', () => provider.trending(chain)).then(readPools),
    search: (text) => ask('discovery', () => provider.search(text)).then(readListings),
    quote: (...args) =>
      askForPrices(() => provider.quote(...args)).then((reply) =>
        readQuote(reply, connection.now())
      ),
    history: history && ((...args) => askForPrices(() => history(...args)).then(readHistory)),
  };
}
