import NetInfo from '@react-native-community/netinfo';
import { shareAsync } from 'expo-sharing';

import { device } from '@/lib/device/device';

const mockFiles = new Map();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: function (...parts) {
    const uri = parts.join('/');
    return {
      uri,
      exists: mockFiles.has(uri),
      create: () => mockFiles.set(uri, ''),
      write: (text) => mockFiles.set(uri, mockFiles.get(uri) + text),
      delete: () => mockFiles.delete(uri),
    };
  },
}));

test('NetInfo never polls an outside host, and only isConnected false is offline', () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  const heard = [];
  device.signals.onOnline((online) => heard.push(online));
  const report = NetInfo.addEventListener.mock.calls[0][0];
  for (const isConnected of [true, null, false])
    report({ isConnected, isInternetReachable: false });
  expect(heard).toEqual([true, true, false]);
});

test('exports share one file, which can be removed', async () => {
  await device.exportFile.share(['[', ']']);
  await device.exportFile.share(['{', '}']);
  expect([...mockFiles]).toEqual([['cache/meme-coin-simulator.json', '{}']]);
  expect(shareAsync).toHaveBeenLastCalledWith(
    'cache/meme-coin-simulator.json',
    expect.objectContaining({ mimeType: 'application/json' })
  );
  await device.exportFile.remove();
  expect(mockFiles.size).toBe(0);
});
