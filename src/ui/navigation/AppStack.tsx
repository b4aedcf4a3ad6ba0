import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Layer } from '@/ui/navigation/Layer';
import { MainTabs } from '@/ui/navigation/MainTabs';
import { Stack, STACK_OPTIONS, TRADING_SCREENS } from '@/ui/navigation/tradingScreens';
import { TradeListScreen } from '@/ui/screens/history/TradeListScreen';
import { ProcessSummaryScreen } from '@/ui/screens/process_summary/ProcessSummaryScreen';
import { DebriefScreen } from '@/ui/screens/replay/DebriefScreen';
import { RoundScreen } from '@/ui/screens/replay/RoundScreen';
import { RoundsScreen } from '@/ui/screens/replay/RoundsScreen';
import { ReviewScreen } from '@/ui/screens/review/ReviewScreen';
import { TokenDetailScreen } from '@/ui/screens/token_detail/TokenDetailScreen';
import { palette } from '@/ui/shared/styles/palette';

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palette.page, primary: palette.mint },
};

export function AppStack(): ReactNode {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Group screenLayout={(props) => <Layer {...props} />}>
          <Stack.Screen name="Token" getComponent={() => TokenDetailScreen} />
          <Stack.Screen name="History" getComponent={() => TradeListScreen} />
          <Stack.Screen name="Summary" getComponent={() => ProcessSummaryScreen} />
          <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
          <Stack.Screen name="Rounds" getComponent={() => RoundsScreen} />
          <Stack.Screen name="Round" getComponent={() => RoundScreen} />
          <Stack.Screen name="Debrief" getComponent={() => DebriefScreen} />
        </Stack.Group>
        {TRADING_SCREENS}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
