import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useCanBuy } from '@/hooks/useHolding';
import type { Refresh } from '@/hooks/usePolling';
import type { Listing } from '@/types/market';
import type { Side } from '@/types/records';
import { Button } from '@/ui/shared/components/Button';
import { BuyNotice } from '@/ui/shared/connected/BuyNotice';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  pool: Listing;
  canSell: boolean;
  onRetry: Refresh;
}

export const ActionBar = memo(function ActionBar({ pool, canSell, onRetry }: Props): ReactNode {
  const navigation = useNavigation();
  const canBuy = useCanBuy(pool);
  // The first quote often comes within a frame, and a notice built for that wait is never seen.
  const isDrawn = useAfterFrame(true, false);
  const open = (side: Side) => (): void => navigation.navigate('Ticket', { pool, side });
  return (
    <View style={[layout.footer, layout.gutter]}>
      {isDrawn && <BuyNotice pool={pool} onRetry={onRetry} />}
      <View style={layout.row}>
        <Button
          testID="token-buy"
          label="Buy"
          disabled={!canBuy}
          onPress={open('buy')}
          style={layout.fill}
        />
        <Button
          testID="token-sell"
          kind="rose"
          label="Sell"
          disabled={!canSell}
          onPress={open('sell')}
          style={layout.fill}
        />
      </View>
    </View>
  );
});
