import { QueryClient, QueryClientProvider, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { useSaveBug } from '@/hooks/useSaveBug';
import { SimulatorContext, useSimulator } from '@/hooks/useSimulator';
import type { Simulator } from '@/stores/simulator';
import { Stack, STACK_OPTIONS, TRADING_SCREENS } from '@/ui/navigation/tradingScreens';
import { ToastHost } from '@/ui/shared/connected/ToastHost';

interface Props {
  simulator: Simulator;
  /** Stands where the token page does. */
  children: ReactNode;
}

function SaveBugs(): ReactNode {
  useSaveBug();
  return null;
}

/** The ticket, exits and trip pages, on a round's simulator instead of the portfolio's. */
export function RoundStack({ simulator, children }: Props): ReactNode {
  const defaultOptions = useQueryClient().getDefaultOptions();
  const [client] = useState(() => new QueryClient({ defaultOptions }));
  // The portfolio's news would read as the round's, so it waits.
  const { toasts } = useSimulator();
  useEffect(() => toasts.hold(), [toasts]);
  useEffect(() => () => client.clear(), [client]);
  return (
    <SimulatorContext value={simulator}>
      <QueryClientProvider client={client}>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="Token">{() => children}</Stack.Screen>
          {TRADING_SCREENS}
        </Stack.Navigator>
      </QueryClientProvider>
      <ToastHost />
      <SaveBugs />
    </SimulatorContext>
  );
}
