import type { ReactNode } from 'react';

import { useBook } from '@/hooks/useLive';
import { useSetWatched } from '@/hooks/useWatching';
import { tokenKey } from '@/lib/market/identity';
import type { Listing } from '@/types/market';
import { IconButton } from '@/ui/shared/components/IconButton';

export function StarButton({ pool }: { pool: Listing }): ReactNode {
  const isWatched = useBook(({ watchlist }) => tokenKey(pool) in watchlist);
  const setWatched = useSetWatched();
  return (
    <IconButton
      testID="token-star"
      role="switch"
      touch="commit"
      label="Watchlist"
      aria-checked={isWatched}
      icon={isWatched ? 'star-fill' : 'star'}
      size={22}
      tone={isWatched ? 'star' : 'muted'}
      onPress={() => void setWatched(pool, !isWatched)}
    />
  );
}
