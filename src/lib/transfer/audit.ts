import { STARTING_CASH_CENTS } from '@/constants/limits';
import { poolKey, tokenKey } from '@/lib/market/identity';
import { compare, isPositive, usablePrice } from '@/lib/money/decimal';
import { demand, recordName } from '@/lib/transfer/fileProblem';
import type { FileRecords } from '@/lib/transfer/fileRecords';
import { addTrade, checkAlone, isSameFigure, newTally, type Tally } from '@/lib/transfer/tally';
import type { Exits } from '@/types/records';
import type { ReplayRound } from '@/types/replay';

function demandSame(name: string, stated: string | number, computed: string | number): void {
  demand(
    isSameFigure(stated, computed),
    () => `${name} is ${stated}, but the trades give ${computed}.`
  );
}

function canBePlaced({ stopPriceUsd, targetPriceUsd, targetPercent }: Exits): boolean {
  const levels = [stopPriceUsd, targetPriceUsd].filter((level) => level !== null);
  return (
    levels.length > 0 &&
    levels.every(usablePrice) &&
    (targetPriceUsd === null) === (targetPercent === null) &&
    (!stopPriceUsd || !targetPriceUsd || compare(stopPriceUsd, targetPriceUsd) < 0)
  );
}

/** Also makes each token unique in its list, since ids are. */
function auditTokens({ positions, watchlist }: FileRecords): void {
  const lists = { Position: positions, 'Watchlist item': watchlist };
  for (const [kind, items] of Object.entries(lists)) {
    items.forEach((item, index) =>
      demand(
        item.id === tokenKey(item),
        () => `${recordName(kind, index, item)}: id does not match its chain and address.`
      )
    );
  }
  positions.forEach((position, index) => {
    const name = recordName('Position', index, position);
    demand(isPositive(position.qty), () => `${name}: qty is zero.`);
    const { exits } = position;
    demand(!exits || canBePlaced(exits), () => `${name}: its stop and target cannot be placed.`);
  });
}

function auditAgainst({ cash, realizedPnl, held }: Tally, file: FileRecords): void {
  demandSame('The portfolio’s cash', file.portfolio.cash, cash);
  demandSame('The portfolio’s realizedPnl', file.portfolio.realizedPnl, realizedPnl);
  file.positions.forEach((position, index) => {
    const name = recordName('Position', index, position);
    const size = held.get(position.id);
    demand(
      size?.pool === poolKey(position),
      () => `${name} is not one that the trades leave open.`
    );
    demandSame(`${name}: qty`, position.qty, size.qty);
    demandSame(`${name}: costBasis`, position.costBasis, size.costBasis);
    held.delete(position.id);
  });
  const [unlisted] = held.keys();
  demand(
    !unlisted,
    () => `The trades leave a position in ${unlisted} that the file does not list.`
  );
}

function auditBalance({ portfolio, positions }: FileRecords): void {
  const total = positions.reduce<number>((sum, { costBasis }) => sum + costBasis, portfolio.cash);
  demand(
    Number.isSafeInteger(total) && total === portfolio.startingCash + portfolio.realizedPnl,
    () => 'The portfolio’s cash and positions do not balance with its realizedPnl.'
  );
}

function auditRound(round: ReplayRound, index: number): void {
  const name = recordName('Replay round', index, round);
  const tally = newTally();
  round.trades.forEach((trade, at) =>
    addTrade(tally, trade, () => `${name}, ${recordName('trade', at, trade)}`)
  );
  demandSame(`${name}: resultCents`, round.resultCents, tally.realizedPnl);
}

/** Replays the file's trades, and stops at the first record that differs. */
export async function audit(
  file: FileRecords,
  onRecord: (share: number) => Promise<void>
): Promise<void> {
  const { portfolio, trades, replayRounds, damagedPages } = file;
  demand(
    portfolio.startingCash === STARTING_CASH_CENTS,
    () => `The portfolio’s startingCash is ${portfolio.startingCash}, not ${STARTING_CASH_CENTS}.`
  );
  const total = trades.length + replayRounds.length;
  const tally = newTally();
  for (const [index, trade] of trades.entries()) {
    const name = (): string => recordName('Trade', index, trade);
    if (damagedPages > 0) checkAlone(trade, name);
    else addTrade(tally, trade, name);
    await onRecord(index / total);
  }
  if (damagedPages > 0) auditBalance(file);
  else auditAgainst(tally, file);
  auditTokens(file);
  for (const [index, round] of replayRounds.entries()) {
    auditRound(round, index);
    await onRecord((trades.length + index) / total);
  }
}
