import { cents } from '@/lib/money/cents';
import { newBook } from '@/lib/trading/book';
import { applyBuy, applySell } from '@/lib/trading/ledger';
import type { Simulator } from '@/stores/simulator';
import type { ReplayRound } from '@/types/replay';

import type { fakeFiles } from './fakeFiles';
import { buyOrder, listing, moment, NOW_MS, valueOf } from './orders';

type App = Pick<Simulator, 'exporter' | 'importer'> & { device: ReturnType<typeof fakeFiles> };

export async function exportedText(app: App): Promise<string> {
  valueOf(await app.exporter.record());
  return app.device.exportFile.text!;
}

/** Chooses the file, and confirms the import if the file is fit. */
export async function importText(app: App, content: string | Uint8Array) {
  app.device.importFile.content = content;
  const checked = (await app.importer.choose(() => {}))!;
  return checked.ok ? app.importer.replaceWith(checked.value, () => {}) : checked;
}

/** A replay of one buy and the sell that closes it. */
export function finishedRound(id: string, spendCents = 10_000): ReplayRound {
  const bought = valueOf(applyBuy(newBook(id, NOW_MS), buyOrder(spendCents), moment('0.5')));
  const buy = bought.entries[0].trade;
  const sold = valueOf(applySell(bought.book, { pool: buy, qty: buy.qty }, moment('0.6')));
  const { createdAt } = buy;
  return {
    ...listing(),
    id,
    kind: 'fresh',
    startedAt: createdAt,
    endedAt: createdAt,
    playedAt: createdAt,
    resultCents: sold.book.portfolio.realizedPnl,
    costsCents: 0,
    drawdownCents: 0,
    holdingCents: cents(0),
    trades: [buy, sold.entries[0].trade],
  };
}
