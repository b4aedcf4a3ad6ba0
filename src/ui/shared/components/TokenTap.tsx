import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CHAINS } from '@/constants/chains';
import { listingOf } from '@/lib/market/identity';
import type { Listing, PoolRef } from '@/types/market';
import { Tap, type TapProps } from '@/ui/shared/components/Tap';

interface Props extends Omit<TapProps, 'label' | 'onPress'> {
  listing: Listing;
  /** Spoken after the symbol and chain, with prices spelled out. */
  facts: string;
  /** Lets a row ignore the click that ends a mouse drag. */
  canOpen?(): boolean;
}

export const tokenLabel = ({ symbol, chainId }: PoolRef, facts: string): string =>
  `${symbol} on ${CHAINS[chainId].name}, ${facts}`;

/** A row that opens its token. */
export function TokenTap({ listing, facts, canOpen = () => true, ...rest }: Props): ReactNode {
  const navigation = useNavigation();
  const open = (): void => {
    if (canOpen()) navigation.navigate('Token', { pool: listingOf(listing) });
  };
  return <Tap {...rest} label={tokenLabel(listing, facts)} onPress={open} />;
}
