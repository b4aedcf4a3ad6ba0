import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { signals } from '@/lib/device/signals';

test('NetInfo never polls an outside host, and only isConnected false is offline', () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  const heard = [];
  signals.onOnline((online) => heard.push(online));
  const report = NetInfo.addEventListener.mock.lastCall[0];
  for (const isConnected of [true, null, false])
    report({ isConnected, isInternetReachable: false });
  expect(heard).toEqual([true, true, false]);
});

test('the connection is read again on return from the background', () => {
  signals.onOnline(() => {});
  const report = AppState.addEventListener.mock.lastCall[1];
  report('background');
  expect(NetInfo.refresh).not.toHaveBeenCalled();
  report('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
