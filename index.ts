import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';

// AppRoot hides the splash screen once the record and the fonts are in.
void preventAutoHideAsync();
registerRootComponent(App);
