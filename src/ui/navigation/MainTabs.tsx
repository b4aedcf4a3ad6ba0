import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, type ViewStyle } from 'react-native';

import type { TabRoutes } from '@/ui/navigation/routes';
import { TabStrip } from '@/ui/navigation/TabStrip';
import { DiscoverScreen } from '@/ui/screens/discover/DiscoverScreen';
import { PortfolioScreen } from '@/ui/screens/portfolio/PortfolioScreen';
import { SearchScreen } from '@/ui/screens/search/SearchScreen';
import { SettingsScreen } from '@/ui/screens/settings/SettingsScreen';
import { WatchlistScreen } from '@/ui/screens/watchlist/WatchlistScreen';

// index.html hides a browser's covered tabs by this style, in a way that keeps their layout.
const sceneStyle = Platform.select({ web: { contain: 'strict' } as ViewStyle });

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, sceneStyle }}
      tabBar={(props) => <TabStrip {...props} />}
    >
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      <Tabs.Screen name="Search" getComponent={() => SearchScreen} />
      <Tabs.Screen name="Portfolio" getComponent={() => PortfolioScreen} />
      <Tabs.Screen name="Watchlist" getComponent={() => WatchlistScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
