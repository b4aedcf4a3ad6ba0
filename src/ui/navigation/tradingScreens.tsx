import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ExitsSheet } from '@/ui/modals/exits/ExitsSheet';
import { TradeTicket } from '@/ui/modals/trade_ticket/TradeTicket';
import { Layer } from '@/ui/navigation/Layer';
import type { StackRoutes } from '@/ui/navigation/routes';
import { TradeDetailScreen } from '@/ui/screens/trade_detail/TradeDetailScreen';
import { TripScreen } from '@/ui/screens/trip/TripScreen';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** From iOS 26 a swipe anywhere goes back, which would fight a drag on a chart. */
export const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** The screens that work on whichever simulator is above them. */
export const TRADING_SCREENS: ReactNode = (
  <Stack.Group screenLayout={(props) => <Layer {...props} />}>
    <Stack.Screen name="Trade" getComponent={() => TradeDetailScreen} />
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
  </Stack.Group>
);
