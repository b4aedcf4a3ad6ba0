import { memo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useKnownPrice, useLastKnownQuote, useQuoteState } from '@/hooks/useQuote';
import { useUnwatch } from '@/hooks/useWatching';
import { percentText, rowPriceText } from '@/lib/money/display';
import { lastKnownText } from '@/lib/quotes/wording';
import { shortAddress } from '@/lib/text/address';
import { nameText } from '@/lib/text/symbol';
import type { WatchItem } from '@/types/records';
import { styles } from '@/ui/screens/watchlist/styles/WatchRow.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { RowBadge } from '@/ui/shared/connected/QuoteBadge';
import { RowFrame } from '@/ui/shared/components/RowFrame';
import { TokenTap } from '@/ui/shared/components/TokenTap';
import { changeTone } from '@/ui/shared/styles/palette';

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

interface Props {
  item: WatchItem;
  /** Another watched token has its symbol. */
  hasLookAlike: boolean;
}

export const WatchRow = memo(function WatchRow({ item, hasLookAlike }: Props): ReactNode {
  const priceUsd = useKnownPrice(item);
  const change24h = useLastKnownQuote(item, (held) => held?.change24h ?? null);
  // A STALE badge gives the price's age itself.
  const lastKnown = useQuoteState(item, (state) =>
    state.status === 'NO_QUOTE' && state.priceUsd !== null ? lastKnownText(state) : null
  );
  const unwatch = useUnwatch();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);
  // If the removal is not saved, the row is still here and slides back.
  const remove = (): void => void unwatch(item).then(() => swipeable.current?.close());
  const name = (hasLookAlike ? `${shortAddress(item.tokenAddress)} · ` : '') + nameText(item);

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
          tags={<RowBadge pool={item} />}
          figure={rowPriceText(priceUsd)}
          lines={[
            { left: name, right: percentText(change24h), tone: changeTone(change24h) },
            ...(lastKnown ? [{ left: '', right: lastKnown, tone: 'amber' as const }] : []),
          ]}
        />
      </TokenTap>
    </Swipeable>
  );
});
