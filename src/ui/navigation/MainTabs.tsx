import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import type { TabRoutes } from '@/ui/navigation/routes';
import { TabStrip } from '@/ui/navigation/TabStrip';
import { DiscoverScreen } from '@/ui/screens/discover/DiscoverScreen';
import { PortfolioTab } from '@/ui/screens/portfolio/PortfolioTab';
import { SearchTab } from '@/ui/screens/search/SearchTab';
import { SettingsTab } from '@/ui/screens/settings/SettingsTab';
import { WatchlistScreen } from '@/ui/screens/watchlist/WatchlistScreen';

// A phone does this by default. A browser would keep drawing hidden tabs under the visible one.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabStrip {...props} />}
    >
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      <Tabs.Screen name="Search" getComponent={() => SearchTab} />
      <Tabs.Screen name="Portfolio" getComponent={() => PortfolioTab} />
      <Tabs.Screen name="Watchlist" getComponent={() => WatchlistScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsTab} />
    </Tabs.Navigator>
  );
}
