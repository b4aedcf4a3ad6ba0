import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useBrowserBack } from '@/hooks/useBrowserBack';
import { TapShield } from '@/ui/shared/components/TapShield';
import { openLayers } from '@/ui/shared/components/openLayers';

interface Props {
  navigation: { goBack(): void };
  children: ReactNode;
}

/** Wraps each screen that lies over another. */
export function Layer({ navigation, children }: Props): ReactNode {
  useBrowserBack(navigation.goBack);
  useEffect(() => {
    openLayers.setState((count) => count + 1);
    return () => openLayers.setState((count) => count - 1);
  }, []);
  return (
    <>
      {children}
      {/* iOS presents a modal screen above the app's own shield. */}
      {Platform.OS === 'ios' && <TapShield />}
    </>
  );
}
