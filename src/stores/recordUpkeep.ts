import { createYielder } from '@/lib/delay';
import { ignoreDiskError } from '@/lib/storage/diskError';
import type { History } from '@/lib/storage/history';
import type { RootFile } from '@/lib/storage/rootFile';
import type { SafeDisk } from '@/lib/storage/safeDisk';
import { sweepOtherGenerations } from '@/lib/storage/sweep';
import type { RecordQueue } from '@/stores/recordQueue';

/**
 * The work that launch leaves for later. Each step is safe to repeat or to lose, and takes its own
 * turn in the queue, so that a trade never waits for more than one.
 */
export async function keepUp(
  disk: SafeDisk,
  rootFile: RootFile,
  queue: RecordQueue,
  history: History,
  signal?: AbortSignal
): Promise<void> {
  const { root } = queue.store.getState();
  if (!root) return;
  await queue.runFor(root, (latest) => sweepOtherGenerations(disk, latest));
  if (root.book.counts.entries > 0) await queue.runFor(root, rootFile.refill);
  await queue.runFor(root, rootFile.copy);

  const yieldToScreen = createYielder();
  for (const key of (await disk.unevenKeys().catch(ignoreDiskError)) ?? []) {
    if (signal?.aborted) return;
    await queue.runFor(root, () => disk.even(key));
    await yieldToScreen();
  }
  await history.tokens(root, signal);
}
