import { useState, type ReactNode } from 'react';

import { TICKET_POLL_MS } from '@/constants/limits';
import { useHolding } from '@/hooks/useHolding';
import { usePoolPolling } from '@/hooks/usePolling';
import { useTicket } from '@/hooks/useTicket';
import { wasChangedByExit } from '@/lib/exits/levels';
import type { Side } from '@/types/records';
import { Sheet } from '@/ui/modals/shared/Sheet';
import { BuySide } from '@/ui/modals/trade_ticket/components/BuySide';
import { SellSide } from '@/ui/modals/trade_ticket/components/SellSide';
import { SideSwitch } from '@/ui/modals/trade_ticket/components/SideSwitch';
import { TicketBar } from '@/ui/modals/trade_ticket/components/TicketBar';
import type { StackProps } from '@/ui/navigation/routes';

export function TradeTicket({ route }: StackProps<'Ticket'>): ReactNode {
  const { pool } = route.params;
  const [side, setSide] = useState(route.params.side);
  const refresh = usePoolPolling(pool, TICKET_POLL_MS);
  const ticket = useTicket(pool);
  const { isBusy, end } = ticket.confirmation;
  const live = useHolding(pool);
  const [atOpening] = useState(live);
  // The ticket's own trade must not redraw it while it slides away.
  const [holding, setHolding] = useState(live);
  if (!isBusy && holding !== live) setHolding(live);

  const choose = (chosen: Side): void => {
    end();
    setSide(chosen);
  };

  return (
    <Sheet
      verb={side === 'buy' ? 'Buy' : 'Sell'}
      pool={pool}
      pinned={
        <TicketBar
          pool={pool}
          side={side}
          ticket={ticket}
          hasExitFilled={wasChangedByExit(atOpening, holding)}
          onRetry={refresh}
        />
      }
    >
      {atOpening && <SideSwitch side={side} isLocked={isBusy} onChoose={choose} />}
      {side === 'buy' && <BuySide pool={pool} holding={holding} ticket={ticket} />}
      {side === 'sell' && holding && (
        <SellSide holding={holding} form={ticket.form} isLocked={isBusy} />
      )}
    </Sheet>
  );
}
