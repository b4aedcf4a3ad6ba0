import assert from 'node:assert/strict';

import { tokenKey } from '@/lib/market/identity';
import { uniform } from '@/lib/market/sample/portableMath';
import { createSampleMarket } from '@/lib/market/sample/sampleMarket';
import { roundedTo, times } from '@/lib/money/decimal';
import { portionOf } from '@/lib/trading/pricing';
import { openRound, type Round } from '@/stores/replay/round';
import { startRound } from '@/stores/replay/storedRound';
import type { Simulator } from '@/stores/simulator';
import type { ReplayRound } from '@/types/replay';
import {
  feeOn,
  grossOfSale,
  halfEven,
  priceOf,
  quantityBought,
  quantityText,
} from '@testing/model/arithmetic';
import { buyOrder, valueOf } from '@testing/orders';

export function seededRandom(seed: number): () => number {
  let draws = 0;
  return () => uniform(seed, (draws += 1));
}

/** A buy, with its stop and target as multiples of the price, or a sell of a share. */
export function placeOrder({ simulator, pool }: Round, { spendCents, stop, target, percent }) {
  const ticket = simulator.openTicket();
  if (percent) {
    const held = simulator.record.root().book.positions[tokenKey(pool)];
    return ticket.sell({ pool, qty: portionOf(held?.qty ?? '1', percent) });
  }
  const priceUsd = simulator.quotes.state(pool, simulator.clock.now()).priceUsd ?? '1';
  const level = (multiple) => (multiple ? roundedTo(times(priceUsd, multiple), 6, 0) : null);
  const exits = {
    stopPriceUsd: level(stop),
    targetPriceUsd: level(target),
    targetPercent: target ? 50 : null,
  };
  return ticket.buy({
    ...buyOrder(spendCents, priceUsd, pool),
    ...((stop || target) && { exits }),
  });
}

const CANDLES = { fresh: [120, 60_000], young: [96, 900_000], established: [120, 3_600_000] };
const centsOf = (qty: bigint, price: bigint, share = 1n) =>
  halfEven(qty * price, 10n ** 46n * share);

/** Works a round out again from the spec's formulas and the market's quotes. */
export async function auditRound(round: ReplayRound): Promise<void> {
  const [candles, candleMs] = CANDLES[round.kind];
  const startMs = Date.parse(round.startedAt) - 1;
  async function quoted(atMs: number): Promise<bigint> {
    const { priceUsd } = await createSampleMarket(() => atMs).quote(
      round.chainId,
      round.pairAddress
    );
    return priceUsd === null ? quoted(atMs - 3000) : priceOf(priceUsd);
  }
  const momentsMs = new Set(
    round.trades.flatMap(({ createdAt }) => [Date.parse(createdAt) - 1, Date.parse(createdAt)])
  );
  for (let atMs = startMs; atMs <= Date.parse(round.endedAt); atMs += candleMs) momentsMs.add(atMs);

  let [cash, held, costs, peak, drawdown, holding] = [1_000_000n, 0n, 0n, 1_000_000n, 0n, null];
  for (const atMs of [...momentsMs].sort((a, b) => a - b)) {
    for (const trade of round.trades.filter(({ createdAt }) => Date.parse(createdAt) === atMs)) {
      const price = priceOf(trade.quotePriceUsd);
      if (!trade.usedLastKnown) assert.equal(price, await quoted(atMs), 'A fill is at the quote');
      const [whole, fraction = ''] = trade.qty.split('.');
      const qty = BigInt(whole + fraction.padEnd(18, '0'));
      const gross = trade.side === 'buy' ? BigInt(trade.grossCents) : grossOfSale(qty, price);
      if (trade.side === 'buy')
        assert.equal(trade.qty, quantityText(quantityBought(gross - feeOn(gross), price)));
      cash += trade.side === 'buy' ? -gross : gross - feeOn(gross);
      held += trade.side === 'buy' ? qty : -qty;
      costs += feeOn(gross) + centsOf(qty, price, 100n);
      if (holding === null) {
        const sold = grossOfSale(qty, await quoted(startMs + candles * candleMs));
        holding = sold - feeOn(sold) - gross;
      }
    }
    const equity = cash + (held && centsOf(held, await quoted(atMs)));
    if (equity > peak) peak = equity;
    if (peak - equity > drawdown) drawdown = peak - equity;
  }
  assert.deepEqual(
    [0, round.resultCents, round.costsCents, round.drawdownCents, round.holdingCents],
    [held, cash - 1_000_000n, costs, drawdown, holding ?? 0].map(Number)
  );
}

/** Plays a short seeded round to its audited end. Does nothing where the record takes no writes. */
export async function playRound(host: Simulator, seed: number): Promise<ReplayRound | null> {
  const random = seededRandom(seed);
  await startRound(host, Object.keys(CANDLES)[Math.floor(random() * 3)], random);
  const opened = await openRound(host);
  if (!opened.ok) return null;
  await placeOrder(opened.value, { spendCents: 250_000, stop: '0.97', target: '1.03' });
  for (let step = Math.floor(random() * 6); step > 0; step -= 1) await opened.value.advance();
  const { finished } = valueOf(await opened.value.finish());
  await auditRound(finished);
  return finished;
}
