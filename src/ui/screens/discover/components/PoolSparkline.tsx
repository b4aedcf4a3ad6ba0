import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { useIsShown } from '@/hooks/useIsShown';
import { useRowPrices } from '@/hooks/useRowPrices';
import type { Pool } from '@/types/market';
import { Sparkline } from '@/ui/shared/components/Sparkline';
import { changeTone } from '@/ui/shared/styles/palette';

const FIRST_WAIT_MS = 300;

const IsTimeContext = createContext(false);

/** Holds sparklines back until rows have shown a moment, so that they delay neither those nor a tap. */
export function SparklineDelay({
  hasRows,
  children,
}: {
  hasRows: boolean;
  children: ReactNode;
}): ReactNode {
  const [isTime, setIsTime] = useState(false);
  const isWaiting = useIsShown() && hasRows && !isTime;
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsTime(true), FIRST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);
  return <IsTimeContext value={isTime}>{children}</IsTimeContext>;
}

function Line({ pool }: { pool: Pool }): ReactNode {
  const prices = useRowPrices(pool);
  return (
    prices && <Sparkline testID="sparkline" values={prices} tone={changeTone(pool.change24h)} />
  );
}

export function PoolSparkline({ pool }: { pool: Pool }): ReactNode {
  return use(IsTimeContext) && <Line pool={pool} />;
}
