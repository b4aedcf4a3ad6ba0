import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

// Steps back over the history that a reload left behind.
import '@/lib/device/browserBack';

import { App } from './App';

// AppRoot hides the splash screen once the record and the fonts are in.
void preventAutoHideAsync();
registerRootComponent(App);
