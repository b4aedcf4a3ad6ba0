import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { Disk } from '@/lib/device/ports';

const DRAFT_SUFFIX = '.draft';

// iOS backs up documents but not caches. Android backs up neither, and may clear its caches.
const folder = (): Directory =>
  new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'second-copy');

// A key holds no character that a file name or its URI would change, but for the colon.
const fileOf = (key: string): File => new File(folder(), key.replaceAll(':', '~'));

function remove(file: File): void {
  if (file.exists) file.delete();
}

/** A file for each value, which is written under another name first so that it is never torn. */
export const secondCopy: Disk | undefined = {
  async getItem(key) {
    const file = fileOf(key);
    return file.exists ? file.text() : null;
  },
  async setItem(key, value) {
    const draft = fileOf(key + DRAFT_SUFFIX);
    draft.create({ intermediates: true, overwrite: true });
    draft.write(value);
    await draft.move(fileOf(key), { overwrite: true });
  },
  async multiRemove(keys) {
    for (const key of keys) [key, key + DRAFT_SUFFIX].map(fileOf).forEach(remove);
  },
  async getAllKeys() {
    const names = folder().exists ? folder().list() : [];
    // A draft that a kill left behind is listed under its key, and so is removed with it.
    const keys = names.map(({ name }) => name.replaceAll('~', ':').replace(DRAFT_SUFFIX, ''));
    return [...new Set(keys)];
  },
};
