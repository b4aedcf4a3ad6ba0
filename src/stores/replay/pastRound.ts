import { cents } from '@/lib/money/cents';
import { playheadMs } from '@/lib/replay/kinds';
import { newBook } from '@/lib/trading/book';
import { roundDisk, roundSimulator } from '@/stores/replay/roundSimulator';
import type { Simulator } from '@/stores/simulator';
import type { ReplayRound } from '@/types/replay';

/** A simulator that holds a finished round's trades and stands at its full length, for the debrief. */
export async function pastRoundSimulator(host: Simulator, round: ReplayRound): Promise<Simulator> {
  const startMs = Date.parse(round.startedAt);
  const endMs = playheadMs({ kind: round.kind, startMs });
  const simulator = roundSimulator(host, roundDisk(), () => endMs, startMs);
  const fresh = newBook(round.id, startMs);
  const count = round.trades.length;
  const book = {
    ...fresh,
    portfolio: {
      ...fresh.portfolio,
      cash: cents(fresh.portfolio.cash + round.resultCents),
      realizedPnl: round.resultCents,
    },
    counts: { ...fresh.counts, entries: count, trades: count },
  };
  await simulator.record.load();
  await simulator.record.confirmAge();
  await simulator.record.replace({
    book: () => book,
    entries: round.trades.map((trade, index) => ({
      kind: 'trade',
      trade: { ...trade, id: `trade-${index}` },
    })),
    rounds: [],
    damagedPages: 0,
  });
  return simulator;
}
