import { setStringAsync } from 'expo-clipboard';
import { memo, useEffect, useState, type ReactNode } from 'react';

import { CHAINS } from '@/constants/chains';
import type { PoolRef } from '@/types/market';
import { FactRow } from '@/ui/shared/components/FactRow';
import { IconButton } from '@/ui/shared/components/IconButton';
import { TextFact } from '@/ui/shared/components/TextFact';

const TICK_MS = 2000;

function CopyButton({ label, text }: { label: string; text: string }): ReactNode {
  const [isCopied, setCopied] = useState(false);
  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setCopied(false), TICK_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);
  return (
    <IconButton
      icon={isCopied ? 'check' : 'copy'}
      size={18}
      tone="mint"
      touch="commit"
      label={isCopied ? 'Copied' : label}
      onPress={() => void setStringAsync(text).then(setCopied)}
    />
  );
}

/** The chain and both addresses, in full and in their given case. */
export const PoolFacts = memo(function PoolFacts({ pool }: { pool: PoolRef }): ReactNode {
  const { tokenAddress, pairAddress } = pool;
  return (
    <>
      <FactRow label="Chain" value={CHAINS[pool.chainId].name} />
      <TextFact
        label="Contract address"
        text={tokenAddress}
        accessory={<CopyButton label="Copy contract address" text={tokenAddress} />}
      />
      <TextFact
        label="Pair address"
        text={pairAddress}
        accessory={<CopyButton label="Copy pair address" text={pairAddress} />}
      />
    </>
  );
});
