import { tokenKey } from '@/lib/market/identity';
import { isoOf } from '@/lib/text/time';
import { isTradeEntry } from '@/types/book';
import type { ExitLevels } from '@/types/records';

import { memoryDisk } from '../fakeDevice';
import { buyOrder, listing, valueOf } from '../orders';
import { createStandInMarket } from '../standInMarket';
import { pass, shiftClock } from './fakeTime';
import { enterApp, launchApp, settled, type App } from './runningApp';

export const frog = listing();
export const BOTH: ExitLevels = { stopPriceUsd: '0.4', targetPriceUsd: '0.75', targetPercent: 50 };

export const buyWith = (app: App, exits: ExitLevels = BOTH, pool = frog) =>
  app.openTicket().buy({ ...buyOrder(10_000, '0.5', pool), exits });
export const heldIn = (app: App) => app.book().positions[tokenKey(frog)];
export const tradesIn = async (app: App) =>
  (await app.entries()).filter(isTradeEntry).map(({ trade }) => trade);

/** A position of $100 from $0.50, on a disk and a market that outlive the app. */
export async function armed(exits = BOTH) {
  const [disk, market] = [memoryDisk(), createStandInMarket()];
  const app = await enterApp({ disk, provider: market });
  valueOf(await buyWith(app, exits));
  await settled();
  return {
    app,
    disk,
    market,
    /** Each price holds for a second, and no timer runs. Gives the time of the first. */
    quote(...prices: string[]): string {
      const firstAt = isoOf(Date.now() + 1000);
      for (const priceUsd of prices) {
        shiftClock(1000);
        market.setQuote({ priceUsd });
      }
      shiftClock(1000);
      return firstAt;
    },
    async relaunch() {
      const next = await launchApp({ disk, provider: market });
      await pass(0);
      return next;
    },
  };
}
