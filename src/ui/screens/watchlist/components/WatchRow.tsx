import { memo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { usePoolPolling } from '@/hooks/usePolling';
import { useLastKnownQuote, useKnownPrice } from '@/hooks/useQuote';
import { useSetWatched } from '@/hooks/useWatching';
import { percentText, rowPriceText } from '@/lib/money/display';
import type { WatchItem } from '@/types/records';
import { styles } from '@/ui/screens/watchlist/styles/WatchRow.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { QuoteBadge } from '@/ui/shared/connected/QuoteBadge';
import { RowFrame } from '@/ui/shared/components/RowFrame';
import { TokenTap } from '@/ui/shared/components/TokenTap';
import { toneOf } from '@/ui/shared/styles/palette';

const ACTIONS = [{ name: 'remove', label: 'Remove from watchlist' }];

function RemoveHint(): ReactNode {
  return (
    <View aria-hidden style={styles.hint}>
      <AppText variant="chip" tone="page">
        Remove
      </AppText>
    </View>
  );
}

/** Each row polls for itself, so a long watchlist asks only for the rows near the screen. */
export const WatchRow = memo(function WatchRow({ item }: { item: WatchItem }): ReactNode {
  usePoolPolling(item);
  const priceUsd = useKnownPrice(item);
  const change24h = useLastKnownQuote(item, (held) => held?.change24h ?? null);
  const setWatched = useSetWatched();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);
  // If the removal is not saved, the row is still here and slides back.
  const remove = (): void => void setWatched(item, false).then(() => swipeable.current?.close());

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={72}
      renderRightActions={RemoveHint}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableWillOpen={remove}
      childrenContainerStyle={styles.row}
    >
      <TokenTap
        testID="watch-row"
        listing={item}
        canOpen={() => !isSwiping.current}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={remove}
      >
        <RowFrame
          pool={item}
          tags={<QuoteBadge pool={item} />}
          figure={rowPriceText(priceUsd)}
          lines={[{ left: item.name, right: percentText(change24h), tone: toneOf(change24h) }]}
        />
      </TokenTap>
    </Swipeable>
  );
});
