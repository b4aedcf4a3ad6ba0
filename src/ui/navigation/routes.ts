import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TradeEntry } from '@/types/book';
import type { Listing, PoolRef } from '@/types/market';
import type { Side } from '@/types/records';
import type { ReplayRound } from '@/types/replay';

export type TabRoutes = Record<
  'Discover' | 'Search' | 'Portfolio' | 'Watchlist' | 'Settings',
  undefined
>;

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Token: { pool: Listing };
  Ticket: { pool: Listing; side: Side };
  History: { token: PoolRef } | undefined;
  Trade: { entry: TradeEntry };
  Summary: undefined;
  Exits: { pool: Listing };
  Review: undefined;
  Rounds: undefined;
  Round: undefined;
  Debrief: { round: ReplayRound };
  /** The round trip that holds this trade, or else the token's latest. */
  Trip: { token: PoolRef; tradeId?: string };
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

// Types `useNavigation` everywhere, in the way that React Navigation documents.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
