import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { styles } from '@/ui/shared/components/styles/TapShield.styles';
import { guardedSpot } from '@/ui/shared/components/tapGuard';

/** Covers the guarded spot, so that fields and links miss a second tap too. One goes last in each window. */
export function TapShield(): ReactNode {
  const spot = useStore(guardedSpot);
  return (
    spot && <View collapsable={false} style={[styles.shield, { left: spot.x, top: spot.y }]} />
  );
}
