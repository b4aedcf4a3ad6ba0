import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useQueryClientSetup } from '@/hooks/useQueryClientSetup';
import { useSaveBug } from '@/hooks/useSaveBug';
import { SimulatorContext, useSimulator } from '@/hooks/useSimulator';
import { portfolioId } from '@/stores/record';
import type { Simulator } from '@/stores/simulator';
import { AppStack } from '@/ui/navigation/AppStack';
import { styles } from '@/ui/navigation/styles/AppRoot.styles';
import { AgeGateScreen } from '@/ui/screens/age_gate/AgeGateScreen';
import { CrashScreen } from '@/ui/screens/crash/CrashScreen';
import { RecoveryScreen } from '@/ui/screens/recovery/RecoveryScreen';
import { TapShield } from '@/ui/shared/components/TapShield';
import { ToastHost } from '@/ui/shared/connected/ToastHost';
import { FONT_FILES } from '@/ui/shared/styles/fonts';

function Queries({ children }: { children: ReactNode }): ReactNode {
  return <QueryClientProvider client={useQueryClientSetup()}>{children}</QueryClientProvider>;
}

function Stage({ isReady }: { isReady: boolean }): ReactNode {
  useSaveBug();
  const { store } = useSimulator().record;
  const phase = useStore(store, (state) => state.phase);
  const id = useStore(store, portfolioId);
  // Navigation history and query caches live under this key, and so end with the record.
  if (phase === 'ready') return <Queries key={id}>{isReady && <AppStack />}</Queries>;
  return isReady && (phase === 'gate' ? <AgeGateScreen /> : <RecoveryScreen />);
}

export function AppRoot({ simulator }: { simulator: Simulator }): ReactNode {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isLoading = useStore(simulator.record.store, ({ phase }) => phase === 'loading');
  const isReady = !isLoading && (hasFonts || fontError !== null);

  useEffect(() => {
    void simulator.launch();
    return simulator.listen();
  }, [simulator]);
  useEffect(() => void (isReady && hide()), [isReady]);

  return (
    <SimulatorContext value={simulator}>
      <View style={styles.window}>
        <StatusBar style="light" />
        <View role="main" style={styles.column}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ErrorBoundary FallbackComponent={CrashScreen} onReset={simulator.record.dismissBug}>
              <Stage isReady={isReady} />
            </ErrorBoundary>
            <ToastHost />
          </SafeAreaProvider>
        </View>
        <TapShield />
      </View>
    </SimulatorContext>
  );
}
