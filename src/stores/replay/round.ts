import { assert } from '@/lib/assert';
import { tokenKey } from '@/lib/market/identity';
import { createQueue } from '@/lib/queue';
import { playheadMs, ROUND_KINDS } from '@/lib/replay/kinds';
import { finishedRound } from '@/lib/replay/results';
import type { Root } from '@/lib/storage/format';
import { DISK_FAILED, SUPERSEDED, type WriteRefusal } from '@/stores/recordQueue';
import { roundDisk, roundSimulator } from '@/stores/replay/roundSimulator';
import { dropRound, readRound, type StoredRound } from '@/stores/replay/storedRound';
import type { Simulator } from '@/stores/simulator';
import { isTradeEntry } from '@/types/book';
import { done, refused, type Outcome } from '@/types/outcome';
import type { ReplayRound, RoundInProgress } from '@/types/replay';

export interface Stepped {
  hasFilled: boolean;
  /** Set once the round is over and recorded. */
  finished: ReplayRound | null;
}
export type Played = Outcome<Stepped, WriteRefusal>;

/** A round in progress. Its time moves only here, a candle at a time, so speed changes no result. */
export interface Round extends Pick<RoundInProgress, 'kind' | 'pool' | 'startMs'> {
  simulator: Simulator;
  /** Set if opening it completed a finish that had been cut short. */
  finishedOnOpening: ReplayRound | null;
  advance(): Promise<Played>;
  finish(): Promise<Played>;
}

export type Opened = Outcome<Round, { reason: 'none' | 'dropped' } | WriteRefusal>;

async function resume(host: Simulator, root: Root, stored: StoredRound): Promise<Opened> {
  const round = stored.current();
  const { pool, kind, startMs } = round;
  let nowMs = playheadMs(round, round.step);
  const disk = roundDisk(round.values, async (values) => {
    if (!(await stored.save({ values })).ok) throw new Error('The round was not saved');
  });
  const simulator = roundSimulator(host, disk, () => nowMs, startMs);
  const { record, quotes, exits } = simulator;
  const queue = createQueue();
  let finished: ReplayRound | null = null;

  const stepped = (hasFilled = false): Played => done({ hasFilled, finished });

  async function moveTo(step: number): Promise<boolean> {
    nowMs = playheadMs(round, step);
    const fills = await exits.settle();
    await quotes.refresh([pool]);
    return fills.length > 0;
  }

  /** Each part is safe to repeat, so a finish that is cut short goes on at the next opening. */
  async function finish(): Promise<Played> {
    if (finished) return stepped();
    const marked = await stored.save({ isFinishing: true });
    if (!marked.ok) return marked;
    const held = record.root()?.book.positions[tokenKey(pool)];
    if (held && !(await simulator.trades.sell({ pool, qty: held.qty })).ok) return DISK_FAILED;

    const own = record.root();
    const { pricesAt } = host.connection.market.replay?.on(() => playheadMs(round)) ?? {};
    assert(own && pricesAt, 'a round has a record, and its market has past prices');
    const { entries } = await simulator.history.slice(own, {});
    const trades = entries
      .filter(isTradeEntry)
      .map(({ trade }) => trade)
      .reverse();
    const result = await finishedRound(stored.current(), trades, pricesAt, host.clock.now());
    const added = await host.record.rounds.add(root, result);
    if (!added.ok) return added;
    await stored.remove();
    finished = result;
    return stepped();
  }

  const isOver = ({ step, isFinishing } = stored.current()): boolean =>
    isFinishing || step >= ROUND_KINDS[kind].candles;

  async function advance(): Promise<Played> {
    if (isOver()) return finish();
    // Saved before it is shown, or a restart would rewind to before what was seen.
    const step = stored.current().step + 1;
    const saved = await stored.save({ step });
    if (!saved.ok) return saved;
    const hasFilled = await moveTo(step);
    return isOver() ? finish() : stepped(hasFilled);
  }

  await record.load();
  if (record.store.getState().phase === 'recovery') return drop(host, root);
  const created = await record.confirmAge();
  if (!created.ok) return created;

  // If the feed is silent now, the last known price is that of an earlier candle.
  let pricedStep = round.step;
  for (; pricedStep > 0; pricedStep -= 1) {
    nowMs = playheadMs(round, pricedStep);
    const { priceUsd } = await simulator.connection.market.quote(pool.chainId, pool.pairAddress);
    if (priceUsd !== null) break;
  }
  if (pricedStep < round.step) await moveTo(pricedStep);
  await moveTo(round.step);

  const opened = isOver() ? await finish() : stepped();
  if (!opened.ok) return opened;
  return done({
    kind,
    pool,
    startMs,
    simulator,
    finishedOnOpening: opened.value.finished,
    advance: () => queue(advance),
    finish: () => queue(finish),
  });
}

async function drop(host: Simulator, root: Root): Promise<Opened> {
  const removed = await dropRound(host, root);
  return removed.ok ? refused({ reason: 'dropped' }) : removed;
}

/** Opens the round in progress, paused where it was left. */
export async function openRound(host: Simulator): Promise<Opened> {
  const root = host.record.root();
  if (!root) return SUPERSEDED;
  const stored = await readRound(host, root).catch(() => DISK_FAILED);
  if (stored === null) return refused({ reason: 'none' });
  if (stored === 'unreadable') return drop(host, root);
  return 'ok' in stored ? stored : resume(host, root, stored);
}
