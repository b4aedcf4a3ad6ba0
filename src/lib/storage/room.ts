import type { Disk } from '@/lib/device/ports';
import { LISTS_KEY, RESERVE_KEY } from '@/lib/storage/keys';
import type { Book } from '@/types/book';

/**
 * What a write may do about full storage. A `buy` must leave a reserve behind, and only an `exit`
 * (a sell, Reset or Erase) may use it up. No platform says how much room is left, so the reserve
 * is a real value that holds the room.
 */
export type Claim = 'buy' | 'routine' | 'exit';

const BLOCK_LENGTH = 64 * 1024;
const POSITIONS_PER_BLOCK = 64;

export interface Room {
  withRoom(claim: Claim, book: Book | null, write: () => Promise<void>): Promise<void>;
  /** Another tab, or Erase, may have removed the reserve. */
  forgetReserve(): void;
}

export function createRoom(disk: Disk): Room {
  let reservedLength: number | null = null;

  async function reserveFor({ positions }: Book): Promise<void> {
    const length =
      BLOCK_LENGTH * (1 + Math.floor(Object.keys(positions).length / POSITIONS_PER_BLOCK));
    reservedLength ??= (await disk.getItem(RESERVE_KEY))?.length ?? 0;
    if (reservedLength >= length) return;
    await disk.setItem(RESERVE_KEY, ' '.repeat(length));
    reservedLength = length;
  }

  return {
    async withRoom(claim, book, write) {
      const attempt = async (): Promise<void> => {
        if (claim === 'buy' && book) await reserveFor(book);
        await write();
      };
      // Platforms word "full" differently, or not at all, so every failure is treated as that.
      await attempt()
        .catch(() => disk.multiRemove([LISTS_KEY]).then(attempt))
        .catch((error: unknown) => {
          if (claim !== 'exit') throw error;
          reservedLength = 0;
          return disk.multiRemove([RESERVE_KEY]).then(attempt);
        });
    },
    forgetReserve() {
      reservedLength = null;
    },
  };
}
