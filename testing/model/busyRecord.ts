import { cents } from '@/lib/money/cents';

import { listing, valueOf } from '../orders';
import { settled, type App } from './runningApp';

/** Leaves two pages, notes, a cap hit, a running pause, a watch item and both caches. */
export async function fillRecord(app: App): Promise<void> {
  await app.usePack({ capCents: cents(50_000), lossPauseOn: true });
  valueOf(await app.setWatched(listing(3), true));
  await app.catalog.search('frog');
  for (let count = 0; count < 70; count += 1) valueOf(await app.buy(500, listing(1 + (count % 2))));
  await app.buy(50_000);
  valueOf(await app.sell('100'));
  await settled();
}
