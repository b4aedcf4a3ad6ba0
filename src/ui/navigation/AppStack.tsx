import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ExitsSheet } from '@/ui/modals/exits/ExitsSheet';
import { TradeTicket } from '@/ui/modals/trade_ticket/TradeTicket';
import { MainTabs } from '@/ui/navigation/MainTabs';
import type { StackRoutes } from '@/ui/navigation/routes';
import { TradeListScreen } from '@/ui/screens/history/TradeListScreen';
import { ProcessSummaryScreen } from '@/ui/screens/process_summary/ProcessSummaryScreen';
import { ReviewScreen } from '@/ui/screens/review/ReviewScreen';
import { TokenDetailScreen } from '@/ui/screens/token_detail/TokenDetailScreen';
import { TradeDetailScreen } from '@/ui/screens/trade_detail/TradeDetailScreen';
import { TripScreen } from '@/ui/screens/trip/TripScreen';
import { palette } from '@/ui/shared/styles/palette';

const Stack = createNativeStackNavigator<StackRoutes>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palette.page, primary: palette.mint },
};

export function AppStack(): ReactNode {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="Token" getComponent={() => TokenDetailScreen} />
        <Stack.Screen name="History" getComponent={() => TradeListScreen} />
        <Stack.Screen name="Trade" getComponent={() => TradeDetailScreen} />
        <Stack.Screen name="Summary" getComponent={() => ProcessSummaryScreen} />
        <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
        <Stack.Screen name="Trip" getComponent={() => TripScreen} />
        <Stack.Screen
          name="Exits"
          getComponent={() => ExitsSheet}
          options={{ presentation: 'transparentModal', animation: 'fade' }}
        />
        {/* Full screen, because an iOS page sheet throws off the keyboard's measurements. */}
        <Stack.Screen
          name="Ticket"
          getComponent={() => TradeTicket}
          options={{ presentation: 'fullScreenModal', animation: 'slide_from_bottom' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
