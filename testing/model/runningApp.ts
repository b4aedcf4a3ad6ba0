import { setImmediate } from 'node:timers/promises';

import type { Billing } from '@/lib/billing/billing';
import { deviceNow } from '@/lib/device/now';
import type { Disk, OtherTabs } from '@/lib/device/ports';
import type { MarketData } from '@/lib/market/marketData';
import { createSimulator } from '@/stores/simulator';
import { done } from '@/types/outcome';
import type { PackRules } from '@/types/records';

import { fakeDevice, memoryDisk } from '../fakeDevice';
import { buyOrder, listing, valueOf } from '../orders';
import { createStandInMarket } from '../standInMarket';

export interface Parts {
  disk?: Disk;
  otherTabs?: OtherTabs;
  /** Takes the stand-in's place. */
  provider?: MarketData;
  billing?: Billing;
}

export const promptBilling: Billing = {
  notice: '',
  purchasePack: async () => done('receipt-token'),
  restore: async () => done('receipt-token'),
  isOwned: async () => false,
};

/** Lets everything run that waits for no timer. */
export const settled = (): Promise<void> => setImmediate();

/** Launches the real stores on whatever the disk holds. */
export async function launchApp(parts: Parts = {}) {
  const { disk = memoryDisk(), otherTabs = null, provider, billing = promptBilling } = parts;
  const market = createStandInMarket();
  const device = { ...fakeDevice(disk), otherTabs };
  const simulator = createSimulator({
    market: provider ?? market,
    billing,
    device,
    now: deviceNow,
  });
  const launched = simulator.launch();
  const stop = simulator.listen();
  await launched;

  const root = () => simulator.record.root()!;
  return {
    ...simulator,
    market,
    device,
    stop,
    root,
    book: () => root().book,
    phase: () => simulator.record.store.getState().phase,
    state: (pool = listing()) => simulator.quotes.state(pool, Date.now()),
    buy: (spendCents = 10_000, pool = listing()) =>
      simulator.openTicket().buy(buyOrder(spendCents, '0.5', pool)),
    sell: (qty = '1', pool = listing()) => simulator.openTicket().sell({ pool, qty }),
    /** Oldest first. */
    entries: async () => (await simulator.history.slice(root(), {})).entries.reverse(),
    async usePack(rules: Partial<PackRules> = {}) {
      valueOf(await simulator.pack.purchase());
      valueOf(await simulator.pack.saveRules({ ...root().book.settings, ...rules }));
    },
  };
}

export type App = Awaited<ReturnType<typeof launchApp>>;

/** Launches, and passes the age gate if it shows. */
export async function enterApp(parts: Parts = {}): Promise<App> {
  const app = await launchApp(parts);
  valueOf(await app.record.confirmAge());
  return app;
}
