import { CHAIN_IDS } from '@/constants/chains';
import { addressOf } from '@/lib/market/sample/addresses';
import { quotedPriceAt } from '@/lib/market/sample/quotes';
import { listedPools } from '@/lib/market/sample/schedule';
import { HOUR_MS } from '@/lib/market/sample/time';

/** CSV text, a pool at a time: the price quoted at `fromMs` and after each of `hours` hours. */
export function* seriesCsv(fromMs: number, hours: number): Generator<string> {
  const moments = Array.from({ length: hours + 1 }, (_, hour) => {
    const atMs = fromMs + hour * HOUR_MS;
    return { atMs, time: new Date(atMs).toISOString() };
  });
  yield 'chainId,pairAddress,tier,time,priceUsd\n';
  for (const pool of CHAIN_IDS.flatMap((chainId) => listedPools(chainId, fromMs))) {
    const columns = `${pool.chainId},${addressOf('pair', pool)},${pool.slot.tier}`;
    yield moments
      .map(({ atMs, time }) => `${columns},${time},${quotedPriceAt(pool, atMs) ?? ''}\n`)
      .join('');
  }
}
