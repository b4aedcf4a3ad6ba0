import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Signals } from '@/lib/device/ports';

// By default NetInfo polls an outside host to judge reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const signals: Signals = {
  onOnline(listener) {
    const stop = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
    // iOS sends no event for a change made while the app was in the background.
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') void NetInfo.refresh();
    });
    return () => {
      stop();
      returns.remove();
    };
  },
  onForeground(listener) {
    // iOS is "inactive" but still on screen under the app switcher or a share sheet.
    const report = (state: string): void => listener(state !== 'background');
    report(AppState.currentState);
    const subscription = AppState.addEventListener('change', report);
    return () => subscription.remove();
  },
};
