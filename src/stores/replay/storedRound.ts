import { createQueue } from '@/lib/queue';
import { playedMs } from '@/lib/replay/kinds';
import type { Root } from '@/lib/storage/format';
import { SUPERSEDED, type Saved } from '@/stores/recordQueue';
import type { Simulator } from '@/stores/simulator';
import type { RoundKind } from '@/types/market';
import { done } from '@/types/outcome';
import { roundInProgressSchema, type RoundInProgress } from '@/types/replay';

const NAME = 'round';

/** The round in progress, which lives beside the host's record and ends with it. */
export interface StoredRound {
  current(): RoundInProgress;
  /** `superseded` once the record is wiped, or another tab has played on. */
  save(changes: Partial<RoundInProgress>): Promise<Saved>;
  remove(): Promise<Saved>;
}

/** Null where there is none. Rejects where the disk fails, which must not cost the round. */
export async function readRound(
  host: Simulator,
  root: Root
): Promise<StoredRound | 'unreadable' | null> {
  const { side } = host.record;
  const read = (): Promise<RoundInProgress | null> => side.read(root, NAME, roundInProgressSchema);
  const parsed = await read();
  if (!parsed) return (await side.has(root, NAME)) ? 'unreadable' : null;

  let round = parsed;
  const queue = createQueue();
  const isAsLeft = async (): Promise<boolean> =>
    JSON.stringify(await read()) === JSON.stringify(round);
  async function save(changes: Partial<RoundInProgress>): Promise<Saved> {
    const saved = await side.write(root, NAME, { ...round, ...changes }, isAsLeft);
    if (saved.ok) round = { ...round, ...changes };
    return saved;
  }
  return {
    current: () => round,
    save: (changes) => queue(() => save(changes)),
    remove: () => dropRound(host, root),
  };
}

export const dropRound = ({ record }: Simulator, root: Root): Promise<Saved> =>
  record.side.remove(root, NAME);

/** A failed read counts as a round, so that nothing is written over one. */
export async function hasRound(host: Simulator): Promise<boolean> {
  const root = host.record.root();
  return root !== null && host.record.side.has(root, NAME).catch(() => true);
}

/** Draws a round. One that is in progress stays, since no round can be thrown away. */
export async function startRound(
  host: Simulator,
  kind: RoundKind,
  random = Math.random
): Promise<Saved> {
  const root = host.record.root();
  const source = host.connection.market.replay;
  if (!root || !source) return SUPERSEDED;
  const { pool, startMs } = source.draw(kind, playedMs(kind), random);
  const id = `round-${host.clock.now().toString(36)}-${startMs.toString(36)}`;
  const round: RoundInProgress = {
    id,
    kind,
    pool,
    startMs,
    step: 0,
    isFinishing: false,
    values: {},
  };
  const saved = await host.record.side.write(
    root,
    NAME,
    round,
    async () => !(await hasRound(host))
  );
  return (await hasRound(host)) ? done(null) : saved;
}
