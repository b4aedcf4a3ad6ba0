import { memo, type ReactNode } from 'react';

import { shortAddress } from '@/lib/text/address';
import { nameText } from '@/lib/text/symbol';
import type { Listing } from '@/types/market';
import { RowFrame } from '@/ui/shared/components/RowFrame';
import { TokenTap } from '@/ui/shared/components/TokenTap';

export const ResultRow = memo(function ResultRow({ listing }: { listing: Listing }): ReactNode {
  const address = shortAddress(listing.tokenAddress);
  return (
    <TokenTap testID="search-row" listing={listing}>
      <RowFrame pool={listing} lines={[{ left: nameText(listing), right: address }]} />
    </TokenTap>
  );
});
