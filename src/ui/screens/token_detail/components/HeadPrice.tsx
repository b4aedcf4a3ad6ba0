import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLastKnownQuote } from '@/hooks/useQuote';
import { percentText, priceText } from '@/lib/money/display';
import type { PoolRef } from '@/types/market';
import { styles } from '@/ui/screens/token_detail/styles/HeadPrice.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { FlashText } from '@/ui/shared/components/FlashText';
import { toneOf } from '@/ui/shared/styles/palette';
import { fitted, useContentWidth } from '@/ui/shared/styles/sizing';

/** Leaves the rest of the header to the symbol. */
const WIDTH_SHARE = 0.47;

export const HeadPrice = memo(function HeadPrice({ pool }: { pool: PoolRef }): ReactNode {
  const { priceUsd = null, change24h = null } = useLastKnownQuote(pool, (held) => held) ?? {};
  const price = priceText(priceUsd);
  const room = useContentWidth() * WIDTH_SHARE;
  return (
    <View style={[styles.block, { maxWidth: room }]}>
      <FlashText
        testID="token-price"
        level={priceUsd === null ? null : Number(priceUsd)}
        fadeMs={600}
        style={[styles.figure, fitted(price, room, 18)]}
      >
        {price}
      </FlashText>
      <AppText variant="detail" tone={toneOf(change24h)} style={styles.figure}>
        {`${percentText(change24h)} 24h`}
      </AppText>
    </View>
  );
});
