import type { ReactNode } from 'react';

import { useCanBuy } from '@/hooks/useHolding';
import type { Refresh } from '@/hooks/usePolling';
import type { TicketState } from '@/hooks/useTicket';
import type { PoolRef } from '@/types/market';
import type { Side } from '@/types/records';
import { ConfirmBar } from '@/ui/modals/shared/ConfirmBar';
import { NamesakeNotice } from '@/ui/modals/trade_ticket/components/NamesakeNotice';
import { SellNotice } from '@/ui/modals/trade_ticket/components/SellNotice';
import { Deferred } from '@/ui/shared/components/Deferred';
import { RefusalNotice } from '@/ui/shared/components/RefusalNotice';
import { BuyNotice } from '@/ui/shared/connected/BuyNotice';
import { SIDE_TONES } from '@/ui/shared/styles/palette';

const FULL_STORAGE_ADVICE = 'Storage may be full. Room is kept for selling 100% of a position.';

interface Props {
  pool: PoolRef;
  side: Side;
  priceUsd: string | null;
  ticket: TicketState;
  hasExitFilled: boolean;
  onRetry: Refresh;
}

export function TicketBar(props: Props): ReactNode {
  const { pool, side, priceUsd, ticket, hasExitFilled, onRetry } = props;
  const canBuy = useCanBuy(pool);
  const { isBusy, refusal } = ticket.confirmation;

  function notice(): ReactNode {
    if (hasExitFilled) return <RefusalNotice refusal={{ reason: 'exit-filled' }} />;
    if (side === 'sell' && refusal) {
      const advice = refusal.reason === 'not-saved' ? FULL_STORAGE_ADVICE : undefined;
      return <RefusalNotice refusal={refusal} advice={advice} />;
    }
    if (side === 'sell') return <SellNotice pool={pool} onRetry={onRetry} />;
    return (
      <BuyNotice pool={pool} refusal={refusal} onRetry={onRetry}>
        <Deferred>
          <NamesakeNotice pool={pool} />
        </Deferred>
      </BuyNotice>
    );
  }

  return (
    <ConfirmBar
      kind={SIDE_TONES[side]}
      isOpen={priceUsd !== null && !hasExitFilled && (side === 'sell' || canBuy)}
      isBusy={isBusy}
      onConfirm={() => priceUsd !== null && ticket.confirm(side, priceUsd)}
    >
      {notice()}
    </ConfirmBar>
  );
}
