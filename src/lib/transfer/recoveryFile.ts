import { createYielder } from '@/lib/delay';
import type { Disk } from '@/lib/device/ports';
import { appKeys } from '@/lib/storage/keys';
import type { Gaps, Write } from '@/lib/transfer/exportJson';

/** A pattern, since the value may not parse. It also takes a token that is cut short. */
const PURCHASE_TOKEN = /"purchaseToken"\s*:\s*"(?:[^"\\]|\\.)*"?/g;

/** Every stored value as it stands, less the purchase. Null marks one that cannot be read. */
export async function writeRawValues(
  disk: Disk,
  write: Write,
  onProgress: (share: number) => void
): Promise<Gaps> {
  const keys = await appKeys(disk);
  const yieldToScreen = createYielder();
  write('{');
  for (const [index, key] of keys.entries()) {
    const text = await disk.getItem(key).catch(() => null);
    const value = text && text.replace(PURCHASE_TOKEN, '"purchaseToken":null').trimEnd();
    write(`${index > 0 ? ',' : ''}\n${JSON.stringify(key)}:${JSON.stringify(value)}`);
    onProgress(index / keys.length);
    await yieldToScreen();
  }
  write('\n}\n');
  return { damagedPages: 0, damagedRounds: 0 };
}
