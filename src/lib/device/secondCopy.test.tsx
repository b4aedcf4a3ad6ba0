import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { secondCopy } from '@/lib/device/secondCopy';
import { pageKey, ROOT_KEY } from '@/lib/storage/keys';

// These run on the file system that expo-file-system ships for tests.

const copy = secondCopy!;
const PAGE_KEY = pageKey(0, 12);

afterEach(() => void jest.restoreAllMocks());

describe.each([
  ['ios', 'cache'],
  ['android', 'document'],
] as const)('on %s', (platform, place) => {
  const folder = () => new Directory(Paths[place], 'second-copy');
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', platform));

  test(`values are kept in the ${place} folder, replaced and removed`, async () => {
    expect([await copy.getAllKeys(), await copy.getItem(ROOT_KEY)]).toEqual([[], null]);
    for (const text of ['a longer first root', '🐸']) await copy.setItem(ROOT_KEY, text);
    await copy.setItem(PAGE_KEY, 'page');
    expect([await copy.getItem(ROOT_KEY), folder().list().length]).toEqual(['🐸', 2]);
    expect(await copy.getAllKeys()).toEqual([ROOT_KEY, PAGE_KEY]);

    await copy.multiRemove([ROOT_KEY, PAGE_KEY, pageKey(0, 13)]);
    expect(folder().list()).toEqual([]);
  });

  test('a write that is cut short is never read, and is removed with its key', async () => {
    jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('The app was killed'));
    await expect(copy.setItem(PAGE_KEY, 'page')).rejects.toThrow('killed');
    expect(await copy.getItem(PAGE_KEY)).toBeNull();

    await copy.multiRemove(await copy.getAllKeys());
    expect(folder().list()).toEqual([]);
  });
});
