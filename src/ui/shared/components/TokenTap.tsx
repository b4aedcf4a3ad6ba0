import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { listingOf } from '@/lib/market/identity';
import type { Listing } from '@/types/market';
import { Tap, type TapProps } from '@/ui/shared/components/Tap';

interface Props extends Omit<TapProps, 'label' | 'onPress'> {
  listing: Listing;
  /** Lets a row ignore the click that ends a mouse drag. */
  canOpen?(): boolean;
}

/** A row that opens its token. */
export function TokenTap({ listing, canOpen = () => true, ...rest }: Props): ReactNode {
  const navigation = useNavigation();
  const open = (): void => {
    if (canOpen()) navigation.navigate('Token', { pool: listingOf(listing) });
  };
  return <Tap {...rest} label={null} onPress={open} />;
}
