import type { ReactNode } from 'react';

import { CHAINS } from '@/constants/chains';
import type { PoolRef } from '@/types/market';
import { FactCard } from '@/ui/shared/components/FactCard';
import { FactRow } from '@/ui/shared/components/FactRow';
import { TextFact } from '@/ui/shared/components/TextFact';

/** What the box below it vouches for. */
export function ContractCard({ pool }: { pool: PoolRef }): ReactNode {
  return (
    <FactCard>
      <FactRow label="Chain" value={CHAINS[pool.chainId].name} />
      <TextFact label="Contract" text={pool.tokenAddress} />
    </FactCard>
  );
}
