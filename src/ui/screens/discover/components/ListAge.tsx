import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTicking } from '@/hooks/useLive';
import { ageText } from '@/lib/text/time';
import { AppText } from '@/ui/shared/components/AppText';
import { layout } from '@/ui/shared/styles/layout';

/** Rows hold still while they are read, so this says how old their prices are. */
export function ListAge({ fetchedAtMs }: { fetchedAtMs: number }): ReactNode {
  const age = useTicking((nowMs) => ageText(nowMs - fetchedAtMs));
  return (
    <View style={[layout.spread, layout.banner]}>
      <AppText variant="detail" tone="muted">{`Updated ${age} ago`}</AppText>
      <AppText variant="detail" tone="muted">
        Price · 24h
      </AppText>
    </View>
  );
}
