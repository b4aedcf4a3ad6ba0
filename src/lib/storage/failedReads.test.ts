import { iosMedium } from '@testing/disks/ios';
import { READ_FAULTS, type Medium } from '@testing/disks/medium';
import { PLATFORMS, tracesOn } from '@testing/disks/platforms';
import { restart, wholeRecord } from '@testing/disks/restart';
import { freezeTime } from '@testing/model/fakeTime';
import { launchApp, settled, type App } from '@testing/model/runningApp';
import { listing, valueOf } from '@testing/orders';
import { seedRound, seedStore } from '@testing/seedStore';
import * as z from 'zod/mini';

import { PAGE_SIZE } from '@/lib/storage/format';
import { pageKey } from '@/lib/storage/keys';

freezeTime();

const TRADES = PAGE_SIZE * 3 - 1;
const STORE = seedStore({ trades: TRADES, pools: [listing(1), listing(2)] });
const COPIES = [
  ['before the second copy is made', false],
  ['with a second copy', true],
] as const;

async function prepared(medium: Medium, isCopied: boolean): Promise<Medium> {
  const { record, root } = await restart(medium);
  valueOf(await record.rounds.add(root(), seedRound()));
  valueOf(await record.side.write(root(), 'round', 'in progress'));
  if (isCopied) await record.keepUp();
  else medium.copies.clear();
  return medium;
}

/** Reads every kind of value, and then adds and removes keys. Gives what it managed to save. */
async function ordinaryUse(app: App) {
  const { record } = app;
  if (app.phase() !== 'ready') return { trades: 0, rounds: 0 };
  await app.catalog.search('frog');
  await record.side.read(app.root(), 'round', z.string()).catch(() => null);
  await app.exporter.record(() => {});
  await record.keepUp();
  await app.quotes.refresh([listing(1)]);
  const trades = [await app.sell(), await app.buy(), await app.sell()];
  const round = await record.rounds.add(app.root(), seedRound('round-1'));
  await record.side.write(app.root(), 'cache:other', 1);
  await record.side.remove(app.root(), 'cache:other');
  await settled();
  return { trades: trades.filter(({ ok }) => ok).length, rounds: Number(round.ok) };
}

describe.each(PLATFORMS)('on %s', (_platform, makeMedium) => {
  describe.each(COPIES)('%s', (_when, isCopied) => {
    test.each(READ_FAULTS)('%s at any step of ordinary use costs nothing', async (fault) => {
      for (let step = 0, isReached = true; isReached; step += 1) {
        const medium = await prepared(makeMedium(STORE), isCopied);
        const first = medium.steps.count;
        medium.steps.plan(fault, step);
        const app = await launchApp({ disk: medium.boot() });
        const made = await ordinaryUse(app);
        isReached = first + step < medium.steps.count;
        expect(app.record.store.getState().bug).toBeNull();

        const restarted = await restart(medium);
        const { history, rounds, roundInProgress } = await wholeRecord(restarted);
        expect({ step, history, rounds, roundInProgress }).toMatchObject({
          step,
          history: { damagedPages: 0, entries: { length: TRADES + made.trades } },
          rounds: { damaged: 0, rounds: { length: 1 + made.rounds } },
          roundInProgress: 'in progress',
        });
        expect([step, restarted.state(listing(2)).priceUsd]).toEqual([step, '0.5']);

        valueOf(await restarted.record.erase());
        expect([step, await tracesOn(medium)]).toEqual([step, []]);
      }
    });
  });

  test('prices that failed to read at launch are not written over', async () => {
    const medium = makeMedium(STORE);
    medium.steps.plan('one failed read', 1);
    const app = await launchApp({ disk: medium.boot() });
    expect(app.state(listing(2)).priceUsd).toBeNull();
    await app.quotes.refresh([listing(3)]);
    await settled();

    const restarted = await restart(medium);
    restarted.device.setOnline(false);
    expect(valueOf(await restarted.sell('1', listing(2))).usedLastKnown).toBe(true);
  });
});

describe.each(COPIES)('on iOS, %s', (_when, isCopied) => {
  test('reads that fail during an export, and then 32 trades, leave all 1,032', async () => {
    const medium = await prepared(iosMedium(seedStore({ trades: 1000 })), isCopied);
    const app = await restart(medium);
    medium.steps.plan('lasting failed reads');
    await app.exporter.record(() => {});
    medium.steps.heal();
    for (let count = 0; count < 32; count += 1) valueOf(await app.buy(100));
    await (await restart(medium)).record.keepUp();

    // By now the store stands alone, as it must once iOS has cleared the caches.
    medium.copies.clear();
    expect(await (await restart(medium)).entries()).toHaveLength(1032);
  });
});

test('on iOS, a page that failed to read is served from the second copy at once', async () => {
  const medium = await prepared(iosMedium(STORE), true);
  const app = await restart(medium);
  medium.steps.plan('one failed read');
  expect(await app.entries()).toHaveLength(TRADES);
  valueOf(await app.sell());
  expect(await medium.boot().getAllKeys()).toContain(pageKey(0, 1));
});
