import * as fc from 'fast-check';

import { sampleMarket } from '@testing/market/sampleMarket';
import { freezeTime, shiftClock } from '@testing/model/fakeTime';
import { enterApp } from '@testing/model/runningApp';
import { buyOrder, NOW_MS } from '@testing/orders';

import { TICKET_POLL_MS } from '@/constants/limits';

freezeTime();

/** From seeing a preview to the reply that Confirm asks for. Generous, since a delay only hurts. */
const REACTION_MS = 1500;
const HOUR_MS = 3_600_000;

const visits = fc.sample(
  fc.record({
    afterMs: fc.integer({ min: 0, max: 1000 * HOUR_MS }),
    row: fc.nat(),
    /** How far through the polling interval each Confirm comes. */
    phases: fc.tuple(fc.nat(100), fc.nat(100)),
  }),
  { numRuns: 300, unbiased: true }
);

async function shareFilled(pollMs: number): Promise<number> {
  const app = await enterApp({ provider: sampleMarket });
  let filled = 0;
  for (const { afterMs, row, phases } of [...visits].sort((a, b) => a.afterMs - b.afterMs)) {
    jest.setSystemTime(NOW_MS + afterMs);
    const { pools } = await sampleMarket.listPools('solana', 'new', 1);
    // The youngest pools that are still alive are the fastest.
    const young = pools.filter(
      ({ createdAt, change24h }) =>
        Date.now() - Date.parse(createdAt!) < HOUR_MS && change24h! > -90
    );
    const pool = young[row % young.length];
    const ticket = app.openTicket();
    for (const phase of phases) {
      await app.quotes.refresh([pool]);
      const order = buyOrder(100, app.state(pool).priceUsd!, pool);
      shiftClock(Math.round((pollMs * phase) / 100) + REACTION_MS);
      if (!(await ticket.buy(order)).ok) continue;
      filled += 1;
      await app.record.reset();
      break;
    }
  }
  return filled / visits.length;
}

test('a buy of a fresh pool fills within two Confirms at least nine times in ten', async () => {
  expect(await shareFilled(TICKET_POLL_MS)).toBeGreaterThanOrEqual(0.9);
}, 60_000);
