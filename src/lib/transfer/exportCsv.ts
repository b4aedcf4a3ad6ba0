import { unparse } from 'papaparse';

import { plainUsd } from '@/lib/money/display';
import type { HistoryStep } from '@/lib/storage/history';
import type { Gaps, Write } from '@/lib/transfer/exportJson';
import { isTradeEntry, type TradeEntry } from '@/types/book';

type Cell = string | number | boolean | null | undefined;

/** Without it, Excel reads the file in the system's own encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

/** A spreadsheet would run these as formulas. Papa's own guard would also catch a negative sum. */
const asText = (text = ''): string => (/^[=+\-@\t\r]/.test(text) ? `'${text}` : text);
const asDollars = (amountCents: number | null): Cell =>
  amountCents === null ? null : (amountCents < 0 ? '-' : '') + plainUsd(amountCents);

const COLUMNS: Record<string, (entry: TradeEntry) => Cell> = {
  id: ({ trade }) => trade.id,
  createdAt: ({ trade }) => trade.createdAt,
  side: ({ trade }) => trade.side,
  trigger: ({ trade }) => trade.trigger,
  symbol: ({ trade }) => asText(trade.symbol),
  qty: ({ trade }) => trade.qty,
  quotePriceUsd: ({ trade }) => trade.quotePriceUsd,
  effectivePriceUsd: ({ trade }) => trade.effectivePriceUsd,
  grossUsd: ({ trade }) => asDollars(trade.grossCents),
  feeUsd: ({ trade }) => asDollars(trade.feeCents),
  netUsd: ({ trade }) => asDollars(trade.netCents),
  realizedPnlUsd: ({ trade }) => asDollars(trade.realizedPnlCents),
  quoteStatus: ({ trade }) => trade.quoteStatus,
  quoteAgeSec: ({ trade }) => trade.quoteAgeSec,
  usedLastKnown: ({ trade }) => trade.usedLastKnown,
  chainId: ({ trade }) => trade.chainId,
  tokenAddress: ({ trade }) => trade.tokenAddress,
  pairAddress: ({ trade }) => trade.pairAddress,
  source: ({ trade }) => asText(trade.source),
  thesis: ({ note }) => asText(note?.thesis),
  invalidation: ({ note }) => asText(note?.invalidation),
};

export const CSV_HEADER = Object.keys(COLUMNS).join(',');

export async function writeTradesCsv(
  steps: AsyncIterable<HistoryStep>,
  write: Write
): Promise<Gaps> {
  const columns = Object.values(COLUMNS);
  let damagedPages = 0;
  write(BYTE_ORDER_MARK + CSV_HEADER + LINE_END);
  for await (const step of steps) {
    damagedPages += step.damagedPages;
    const rows = step.entries.filter(isTradeEntry).map((entry) => columns.map((of) => of(entry)));
    if (rows.length > 0) write(unparse(rows, { newline: LINE_END }) + LINE_END);
  }
  return { damagedPages, damagedRounds: 0 };
}
