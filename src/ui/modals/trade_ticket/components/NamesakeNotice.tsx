import type { ReactNode } from 'react';

import { useHasNamesake } from '@/hooks/useSearch';
import { inlineSymbol } from '@/lib/text/symbol';
import type { PoolRef } from '@/types/market';
import { Notice } from '@/ui/shared/components/Notice';

export function NamesakeNotice({ pool }: { pool: PoolRef }): ReactNode {
  return (
    useHasNamesake(pool) && (
      <Notice
        detail={`Another token shares the symbol ${inlineSymbol(pool.symbol)}. Only the chain and contract tell them apart.`}
      />
    )
  );
}
