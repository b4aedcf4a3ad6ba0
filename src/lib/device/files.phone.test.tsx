import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { exportFile } from '@/lib/device/exportFile';
import { importFile } from '@/lib/device/importFile';

const mockFiles = new Map();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  get Directory() {
    return this.File;
  },
  File: function (...parts) {
    const uri = parts.join('/');
    return {
      uri,
      exists: mockFiles.has(uri),
      size: mockFiles.get(uri)?.length,
      bytes: async () => Buffer.from(mockFiles.get(uri)),
      create: () => mockFiles.set(uri, ''),
      write: (text, options) =>
        mockFiles.set(uri, (options?.append ? mockFiles.get(uri) : '') + text),
      delete: () => mockFiles.delete(uri),
    };
  },
}));

test('each kind of export has one file of its own, and all can be removed', async () => {
  for (const kind of ['record', 'record', 'recovery', 'trades']) {
    const draft = exportFile.create(kind);
    ['a', 'b'].forEach((piece) => draft.append(piece));
    await draft.share();
  }
  expect(Object.fromEntries(mockFiles)).toEqual({
    'cache/meme-coin-simulator.json': 'ab',
    'cache/meme-coin-simulator-recovery.json': 'ab',
    'cache/meme-coin-simulator-trades.csv': 'ab',
  });
  expect(shareAsync).toHaveBeenLastCalledWith(
    'cache/meme-coin-simulator-trades.csv',
    expect.objectContaining({ mimeType: 'text/csv' })
  );
  mockFiles.set('cache/DocumentPicker', 'a chosen file');
  await exportFile.remove();
  expect(mockFiles.size).toBe(0);
});

test('a chosen file is read from one private copy, which is then deleted', async () => {
  mockFiles.set('copy', '{}');
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: 'copy' }] });
  const chosen = await importFile.choose();
  expect(getDocumentAsync).toHaveBeenCalledWith({
    copyToCacheDirectory: Platform.OS === 'android',
  });
  expect([chosen.sizeBytes, String(await chosen.bytes())]).toEqual([2, '{}']);
  chosen.release();
  expect(mockFiles.size).toBe(0);

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await importFile.choose()).toBeNull();
});
