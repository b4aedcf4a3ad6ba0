import { playedMs } from '@/lib/replay/kinds';
import type { Root } from '@/lib/storage/format';
import { sideKey } from '@/lib/storage/keys';
import { createQueue } from '@/lib/storage/queue';
import { SUPERSEDED, type Saved } from '@/stores/recordQueue';
import type { Simulator } from '@/stores/simulator';
import type { RoundKind } from '@/types/market';
import { done, refused } from '@/types/outcome';
import { roundInProgressSchema, type RoundInProgress } from '@/types/replay';

const NAME = 'round';
export const DISK_FAILED = refused({ reason: 'not-saved' });

const isStored = async (record: Simulator['record'], root: Root): Promise<boolean> =>
  (await record.disk.getItem(sideKey(root.book.generation, NAME))) !== null;

/** The round in progress, which lives beside the host's record and ends with it. */
export interface StoredRound {
  current(): RoundInProgress;
  /** `superseded` once the record is wiped, or another tab has played on. */
  save(changes: Partial<RoundInProgress>): Promise<Saved>;
  remove(): Promise<Saved>;
}

/** Null where there is none. Rejects where the disk fails, which must not cost the round. */
export async function readRound(
  { record }: Simulator,
  root: Root
): Promise<StoredRound | 'unreadable' | null> {
  const read = (): Promise<RoundInProgress | null> =>
    record.side.read(root, NAME, roundInProgressSchema);
  const parsed = await read();
  if (!parsed) return (await isStored(record, root)) ? 'unreadable' : null;

  let round = parsed;
  const queue = createQueue();
  async function save(changes: Partial<RoundInProgress>): Promise<Saved> {
    if (JSON.stringify(await read()) !== JSON.stringify(round)) return SUPERSEDED;
    const saved = await record.side.write(root, NAME, { ...round, ...changes });
    if (saved.ok) round = { ...round, ...changes };
    return saved;
  }
  return {
    current: () => round,
    save: (changes) => queue(() => save(changes)).catch(() => DISK_FAILED),
    remove: () => dropRound({ record }, root),
  };
}

export const dropRound = ({ record }: Pick<Simulator, 'record'>, root: Root): Promise<Saved> =>
  record.side.remove(root, NAME);

/** A failed read counts as a round, so that nothing is written over one. */
export async function hasRound(host: Simulator): Promise<boolean> {
  const root = host.record.root();
  return root !== null && isStored(host.record, root).catch(() => true);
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
  if (await hasRound(host)) return done(null);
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
  return host.record.side.write(root, NAME, round);
}
