import type { Disk } from '@/lib/device/ports';
import { PAGE_SIZE } from '@/lib/storage/format';
import { LISTS_KEY, RESERVE_KEY } from '@/lib/storage/keys';
import type { Book } from '@/types/book';

/**
 * What a write may do about full storage. `growth` (a buy, a cap hit or a watch item) must leave a
 * reserve behind, and only an `exit` (a sell, Reset or Erase) may use it up. No platform says how
 * much room is left, so the reserve is a real value that holds the room.
 */
export type WritePriority = 'growth' | 'routine' | 'exit';

const BLOCK_LENGTH = 64 * 1024;
const SELL_BYTES = 1024;
/** Android saves a row of over 2 MB, and then cannot read it. */
const MAX_ROOT_BYTES = 1_750_000;

export interface SpaceReserve {
  withRoom(priority: WritePriority, write: () => Promise<void>): Promise<void>;
  /** Holds the room to sell every position of a root that is about to be written. */
  reserveFor(rootText: string, book: Book): Promise<void>;
  /** Another tab, or Erase, may have removed the reserve. */
  forgetReserve(): void;
}

/** At most, in UTF-8. */
const bytesOf = (text: string): number => text.length + 2 * text.replace(/[ -~]+/g, '').length;

export function reserveLength(rootText: string, { positions }: Book): number {
  const rootBytes = bytesOf(rootText);
  if (rootBytes > MAX_ROOT_BYTES) throw new Error('The root is full');
  // The root is briefly there twice: while iOS replaces it, and while its entries become a page.
  const bytes = rootBytes + SELL_BYTES * (Object.keys(positions).length + PAGE_SIZE);
  return BLOCK_LENGTH * Math.ceil(bytes / BLOCK_LENGTH);
}

export function createSpaceReserve(disk: Disk): SpaceReserve {
  let reservedLength: number | null = null;

  return {
    // Platforms word "full" differently, or not at all, so every failure is treated as that.
    withRoom: (priority, write) =>
      write()
        .catch(() => disk.multiRemove([LISTS_KEY]).then(write))
        .catch((error: unknown) => {
          if (priority !== 'exit') throw error;
          reservedLength = 0;
          return disk.multiRemove([RESERVE_KEY]).then(write);
        }),

    async reserveFor(rootText, book) {
      const length = reserveLength(rootText, book);
      reservedLength ??= (await disk.getItem(RESERVE_KEY).catch(() => null))?.length ?? 0;
      if (reservedLength >= length) return;
      await disk.setItem(RESERVE_KEY, ' '.repeat(length));
      reservedLength = length;
    },

    forgetReserve() {
      reservedLength = null;
    },
  };
}
