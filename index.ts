import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

// Hears Back from the start, since a reload leaves entries in the history.
import '@/lib/device/browserBack';

import { App } from './App';

// AppRoot hides the splash screen once the record and the fonts are in.
void preventAutoHideAsync();
registerRootComponent(App);
