import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useHasTraded } from '@/hooks/useHistory';
import { useHolding } from '@/hooks/useHolding';
import { poolRefOf } from '@/lib/market/identity';
import type { PoolRef } from '@/types/market';
import { OptionRow } from '@/ui/shared/components/OptionRow';

/** Opens the token's open or latest round trip. Nothing for a token that was never traded. */
export function TripLink({ token }: { token: PoolRef }): ReactNode {
  const navigation = useNavigation();
  const isHeld = useHolding(token) !== undefined;
  if (!useHasTraded(token)) return null;
  return (
    <OptionRow
      testID="token-trip"
      label={isHeld ? 'Review this trip so far' : 'Review your last trip'}
      onPress={() => navigation.navigate('Trip', { token: poolRefOf(token) })}
    />
  );
}
