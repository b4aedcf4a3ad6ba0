import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useKnownPrice, useLastKnownQuote, useQuoteState } from '@/hooks/useQuote';
import { percentText, priceText } from '@/lib/money/display';
import { lastKnownText } from '@/lib/quotes/wording';
import type { PoolRef } from '@/types/market';
import { styles } from '@/ui/screens/token_detail/styles/HeadPrice.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { FlashText } from '@/ui/shared/components/FlashText';
import { changeTone } from '@/ui/shared/styles/palette';
import { fitted, useContentWidth } from '@/ui/shared/styles/sizing';

/** Leaves the rest of the header to the symbol. */
const WIDTH_SHARE = 0.56;

/** The day's change, or the age of a price that the provider no longer gives. */
function Footnote({ pool }: { pool: PoolRef }): ReactNode {
  const change = useLastKnownQuote(pool, (held) => held?.change24h ?? null);
  const lastKnown = useQuoteState(pool, (state) =>
    state.status === 'NO_QUOTE' && state.priceUsd !== null ? lastKnownText(state) : null
  );
  return (
    <AppText variant="detail" tone={lastKnown ? 'amber' : changeTone(change)} style={styles.figure}>
      {lastKnown ?? `${percentText(change)} 24h`}
    </AppText>
  );
}

interface Props {
  pool: PoolRef;
  /** For a price that changes too often for a flash to mean anything. */
  isStill?: boolean;
}

export const HeadPrice = memo(function HeadPrice({ pool, isStill }: Props): ReactNode {
  const priceUsd = useKnownPrice(pool);
  const price = priceText(priceUsd);
  const room = useContentWidth() * WIDTH_SHARE;
  return (
    <View style={[styles.block, { maxWidth: room }]}>
      <FlashText
        testID="token-price"
        level={priceUsd === null || isStill ? null : Number(priceUsd)}
        fadeMs={600}
        style={[styles.figure, fitted(price, room, 18)]}
      >
        {price}
      </FlashText>
      <Footnote pool={pool} />
    </View>
  );
});
