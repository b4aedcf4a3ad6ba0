import { DiskError, ignoreDiskError } from '@/lib/storage/diskError';
import { PAGE_SIZE, type Root } from '@/lib/storage/format';
import { isDispensable, RESERVE_KEY } from '@/lib/storage/keys';
import type { SafeDisk } from '@/lib/storage/safeDisk';

/**
 * `growth` is a buy, a cap hit, a watch item or a new exit, and is the first to be refused when
 * storage fills up. `routine` is any other change, such as a sell or an exit's fill.
 */
export type WritePriority = 'growth' | 'routine';

export const BLOCK = ' '.repeat(64 * 1024);
/** Android saves a row of over 2 MB, and then cannot read it. */
const MAX_ROOT_BYTES = 1_750_000;
const TYPICAL_ENTRY_BYTES = 512;
const SELL_BYTES = 1024;
/** A sell's entry, less the position that it removes. */
const CLOSE_BYTES = 512;
/** A target's partial fill, and the notice of each fill. */
const EXITS_BYTES = 1536;
/** Settings, and the list of fills that the user has not seen. */
const SPARE_BYTES = 32 * 1024;
const PARTIAL_SELLS = { each: 4, min: 192, max: 800 };
/** About 400 trades between the warning and the first refused buy. */
const WARNING_BLOCKS = 4;

/** How many blocks hold the room for each purpose and those before it. */
export interface Needs {
  nothing: 0;
  closing: number;
  partialSells: number;
  warning: number;
  isRootFull: boolean;
}

export function needsOf(rootText: string, { book, recent }: Root): Needs {
  const positions = Object.values(book.positions);
  const blocks = (bytes: number): number => Math.ceil(bytes / BLOCK.length);
  // At most, in UTF-8.
  const rootBytes = rootText.length + 2 * rootText.replace(/[ -~]+/g, '').length;
  // Sized for a root with a full page in it, so that the need does not rise and fall with each page.
  const peakBytes = rootBytes + TYPICAL_ENTRY_BYTES * (PAGE_SIZE - Object.keys(recent).length);
  // The root is briefly there twice: while iOS replaces it, and while its entries become a page.
  const closing = blocks(
    positions.reduce(
      (bytes, { exits }) => bytes + CLOSE_BYTES + (exits ? EXITS_BYTES : 0),
      peakBytes + SPARE_BYTES
    )
  );
  const { each, min, max } = PARTIAL_SELLS;
  const partialSells =
    closing + blocks(SELL_BYTES * Math.min(Math.max(each * positions.length, min), max));
  const isRootFull = rootBytes > MAX_ROOT_BYTES;
  return { nothing: 0, closing, partialSells, warning: partialSells + WARNING_BLOCKS, isRootFull };
}

export const blockKey = (index: number): string => `${RESERVE_KEY}:${index}`;

/** No platform says how much room is left, so real values hold it, and are removed to make room. */
export interface SpaceReserve {
  /** Makes a write that leaves at least `floor` blocks in place. */
  withRoom(floor: number, write: () => Promise<void>): Promise<void>;
  /** Holds as many of these blocks as fit. */
  refill(blocks: number): Promise<void>;
  /** A write has taken blocks that could not be put back. */
  isShort(): boolean;
  /** Another tab, or Erase, may have changed the reserve. */
  forget(): void;
}

export function createSpaceReserve(disk: SafeDisk): SpaceReserve {
  let held: string[] | null = null;
  let isShort = false;

  async function heldBlocks(): Promise<string[]> {
    if (held) return held;
    const keys = await disk.storedKeys();
    if (keys.includes(RESERVE_KEY)) await disk.multiRemove([RESERVE_KEY]);
    return (held = keys.filter((key) => key.startsWith(`${RESERVE_KEY}:`)));
  }

  async function hold(count: number): Promise<void> {
    const blocks = await heldBlocks();
    for (let index = 0; blocks.length < count; index += 1) {
      if (blocks.includes(blockKey(index))) continue;
      await disk.setItem(blockKey(index), BLOCK);
      blocks.push(blockKey(index));
    }
  }

  return {
    async withRoom(floor, write) {
      async function fits(): Promise<true> {
        if (floor > 0) await hold(floor);
        await write();
        return true;
      }

      // Platforms word "full" differently, or not at all, so every failure is treated as that.
      if (await fits().catch(ignoreDiskError)) return;
      isShort = true;
      await disk.multiRemove((await disk.storedKeys()).filter(isDispensable));
      const blocks = await heldBlocks();
      while (!(await fits().catch(ignoreDiskError))) {
        if (blocks.length <= floor) throw new DiskError('Storage is full');
        await disk.multiRemove(blocks.splice(-1)).catch((error: unknown) => {
          held = null;
          throw error;
        });
      }
    },

    async refill(count) {
      isShort = (await hold(count).catch(ignoreDiskError)) === null;
    },

    isShort: () => isShort,

    forget() {
      held = null;
    },
  };
}
