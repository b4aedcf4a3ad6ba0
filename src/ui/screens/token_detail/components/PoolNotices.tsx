import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useMomentText } from '@/hooks/useMomentText';
import { useLastKnownQuote } from '@/hooks/useQuote';
import { listingOf } from '@/lib/market/identity';
import { safeText } from '@/lib/text/symbol';
import type { Holding } from '@/types/book';
import type { PoolRef } from '@/types/market';
import { Notice } from '@/ui/shared/components/Notice';
import { layout } from '@/ui/shared/styles/layout';

export function CollapseNotice({ pool }: { pool: PoolRef }): ReactNode {
  const collapsedAt = useLastKnownQuote(pool, (held) => held?.collapsedAt);
  const momentText = useMomentText();
  if (!collapsedAt) return null;
  return (
    <View style={layout.banner}>
      <Notice
        kind="problem"
        title="This pool collapsed"
        detail={`Liquidity drained: ${momentText(collapsedAt)}`}
      />
    </View>
  );
}

export function OtherPoolNotice({ holding }: { holding: Holding }): ReactNode {
  const navigation = useNavigation();
  const pairedWith = useLastKnownQuote(holding, (held) => held?.pairedWith);
  const whose = pairedWith ? `the ${safeText(pairedWith)} pair’s` : 'that pool’s';
  const open = StackActions.replace('Token', { pool: listingOf(holding) });
  return (
    <View style={layout.banner}>
      <Notice
        title="You hold this token through another pool"
        detail={`Its buys, sells and marks use ${whose} price, not this one’s.`}
        action={{ label: 'Open', onPress: () => navigation.dispatch(open) }}
      />
    </View>
  );
}
