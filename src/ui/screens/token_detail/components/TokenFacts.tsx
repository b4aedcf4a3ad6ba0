import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { useLastKnownQuote } from '@/hooks/useQuote';
import { poolRefOf } from '@/lib/market/identity';
import { nameText, safeText, symbolText } from '@/lib/text/symbol';
import type { Listing } from '@/types/market';
import { FactCard } from '@/ui/shared/components/FactCard';
import { FactRow } from '@/ui/shared/components/FactRow';
import { OptionRow } from '@/ui/shared/components/OptionRow';
import { PoolFacts } from '@/ui/shared/components/PoolFacts';

export const TokenFacts = memo(function TokenFacts({ pool }: { pool: Listing }): ReactNode {
  const navigation = useNavigation();
  const pairedWith = useLastKnownQuote(pool, (held) => held?.pairedWith);
  return (
    <>
      <FactCard title="Token">
        <FactRow label="Name" value={nameText(pool)} />
        {pairedWith ? (
          <FactRow label="Pair" value={`${symbolText(pool)} / ${safeText(pairedWith)}`} />
        ) : (
          <FactRow label="Symbol" value={symbolText(pool)} />
        )}
        <PoolFacts pool={pool} />
      </FactCard>
      <OptionRow
        label="Your trades in this token"
        onPress={() => navigation.navigate('History', { token: poolRefOf(pool) })}
      />
    </>
  );
});
