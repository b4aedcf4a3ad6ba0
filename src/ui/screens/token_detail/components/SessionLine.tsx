import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useSamples } from '@/hooks/useQuote';
import { plotOf } from '@/lib/chart/plot';
import { countText } from '@/lib/money/display';
import type { PoolRef } from '@/types/market';
import { PriceLine } from '@/ui/screens/token_detail/components/PriceLine';
import { AppText } from '@/ui/shared/components/AppText';
import { layout } from '@/ui/shared/styles/layout';

const BOX = { width: 110, height: 28, inset: 3 };

/** The sparkline of the quotes seen since launch. */
export const SessionLine = memo(function SessionLine({ pool }: { pool: PoolRef }): ReactNode {
  const samples = useSamples(pool);
  return (
    <View testID="session-line" style={layout.spread}>
      <AppText
        variant="caption"
        tone="muted"
      >{`This session · ${countText(samples.length, 'quote')}`}</AppText>
      <View aria-hidden>
        <Svg width={BOX.width} height={BOX.height}>
          {samples.length > 0 && <PriceLine points={samples} path={plotOf(samples, BOX).path} />}
        </Svg>
      </View>
    </View>
  );
});
