import { CHAIN_IDS, CHAINS } from '@/constants/chains';
import { RECENT_MS } from '@/constants/limits';
import { comparableAddress } from '@/lib/market/identity';
import { MarketError, type MarketData, type PoolAddress } from '@/lib/market/marketData';
import { matching } from '@/lib/search/matching';
import type { ChainId, Pool, Quote, Segment } from '@/types/market';

import { sampleMarket } from './market/sampleMarket';
import { standInPast, type Stretch } from './market/standInPast';

type Condition = 'ok' | 'slow' | 'unreachable' | 'busy' | 'failing';

export interface StandInMarket extends MarketData {
  /**
   * Sets every pool's next quotes. `fetchedAt` is `ageSec` before the moment of each call. Candles,
   * touches and past prices remember each price from now until the next, unless it is stale.
   */
  setQuote(quote: { priceUsd?: string | null; ageSec?: number }): void;
  setCondition(condition: Condition): void;
  setDelay(delayMs: number): void;
  /** Replaces the listed pools. */
  setPools(pools: Partial<Pool>[]): void;
  pools(chain: ChainId): Pool[];
  calls: Record<string, number>;
}

interface Setting {
  fromMs: number;
  priceUsd: string | null;
  ageSec: number;
  tokens: Partial<Pool>[];
}

const PAGE_SIZE = 3;
const TOKENS: Partial<Pool>[] = [
  { symbol: 'FROG', name: 'Pond Frog' },
  { symbol: 'MOTH', name: 'Lamp Moth' },
  { symbol: 'FROG', name: 'Other Frog' },
  { symbol: 'YAK', name: 'Shaved Yak' },
  { symbol: 'NEWT', name: 'Small Newt' },
];

export function standInAddress(chainId: ChainId, kind: 'Ab' | 'Cd', index: number): string {
  const digits = String(index).replace(/0/g, 'E').padStart(6, 'F');
  const body = `${kind}${digits}`.repeat(5);
  return CHAINS[chainId].evm ? `0x${body}` : `${body}Sim`;
}

export function createStandInMarket(): StandInMarket {
  const state = { condition: 'ok', delayMs: 0, lastAskedMs: NaN };
  let setting: Setting = { fromMs: -Infinity, priceUsd: '0.5', ageSec: 0, tokens: TOKENS };
  let timeline = [setting];
  const calls: Record<string, number> = {};
  const pricedAt = (): string => new Date(Date.now() - setting.ageSec * 1000).toISOString();

  function change(changes: Partial<Setting>): void {
    // A millisecond that has already been asked about keeps its price.
    const fromMs = Date.now() + (state.lastAskedMs === Date.now() ? 1 : 0);
    setting = { ...setting, ...changes, fromMs };
    timeline = [...timeline.filter((earlier) => earlier.fromMs < fromMs), setting];
  }

  const pools = (chainId: ChainId, { tokens, priceUsd } = setting): Pool[] =>
    tokens.map((token, index) => ({
      chainId,
      tokenAddress: standInAddress(chainId, 'Ab', index + 1),
      pairAddress: standInAddress(chainId, 'Cd', index + 1),
      symbol: 'TOKEN',
      name: 'Token',
      pairedWith: 'USDC',
      priceUsd,
      pricedAt: pricedAt(),
      change24h: 12.5,
      liquidityUsd: 250_000,
      createdAt: '2026-12-01T00:00:00.000Z',
      ...token,
    }));

  /** The reply is made when the call is, so a delayed one is out of date when it lands. */
  async function answer<Reply>(call: string, reply: Reply): Promise<Reply> {
    calls[call] = (calls[call] ?? 0) + 1;
    state.lastAskedMs = Date.now();
    const { condition, delayMs } = state;
    if (condition === 'slow') return new Promise(() => {});
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (condition === 'unreachable' || condition === 'busy') throw new MarketError(condition);
    if (condition === 'failing') throw new Error('HTTP 500');
    return reply;
  }

  const isAddress = (pool: Pool, address: string, typed: string): boolean =>
    comparableAddress(pool.chainId, address) === comparableAddress(pool.chainId, typed);

  function quoteFor(chain: ChainId, pairAddress: string, then = setting): Quote {
    const pool = pools(chain, then).find((listed) =>
      isAddress(listed, listed.pairAddress, pairAddress)
    );
    const { priceUsd = null, liquidityUsd = null, change24h = null, createdAt = null } = pool ?? {};
    return {
      priceUsd,
      liquidityUsd,
      change24h,
      change5m: pool ? 0.4 : null,
      change1h: pool ? -3.2 : null,
      pairedWith: pool?.pairedWith,
      createdAt,
      fdv: 5_000_000,
      fetchedAt: pool?.pricedAt ?? pricedAt(),
    };
  }

  const stretchesOf = ({ chainId, pairAddress }: PoolAddress): Stretch[] =>
    timeline.map((then) => {
      const quote = quoteFor(chainId, pairAddress, then);
      const isLive = quote.priceUsd !== null && then.ageSec * 1000 <= RECENT_MS;
      return { fromMs: then.fromMs, quote, isLive };
    });

  function listed(chain: ChainId, segment: Segment): Pool[] {
    const newestFirst = (a: Pool, b: Pool): number =>
      (b.createdAt ?? '').localeCompare(a.createdAt ?? '');
    return segment === 'new' ? pools(chain).sort(newestFirst) : pools(chain);
  }

  return {
    source: {
      id: 'stand-in',
      label: 'Sample data',
      credits: { discovery: 'Stand-in sample data', quotes: 'Stand-in sample data' },
    },
    calls,
    pools: (chain) => pools(chain),
    setQuote: ({ priceUsd = setting.priceUsd, ageSec = 0 }) => change({ priceUsd, ageSec }),
    setCondition: (condition) => void Object.assign(state, { condition }),
    setDelay: (delayMs) => void Object.assign(state, { delayMs }),
    setPools: (tokens) => change({ tokens }),

    trending: (chain) => answer('trending', pools(chain)),
    listPools: (chain, segment, page) =>
      answer('listPools', {
        pools: listed(chain, segment).slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
        hasMore: page * PAGE_SIZE < setting.tokens.length,
      }),
    search: (text) =>
      answer(
        'search',
        matching(
          CHAIN_IDS.flatMap((chain) => pools(chain)),
          text
        )
      ),
    quote: (chain, pairAddress) => answer('quote', quoteFor(chain, pairAddress)),
    ...standInPast(stretchesOf, ({ chainId }) => pools(chainId), answer),
    replay: sampleMarket.replay,
  };
}
