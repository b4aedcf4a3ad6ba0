import { memo, useCallback, useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { TICKET_POLL_MS } from '@/constants/limits';
import type { ExitsForm } from '@/hooks/useExitsForm';
import { usePoolPolling } from '@/hooks/usePolling';
import { useTicket } from '@/hooks/useTicket';
import { useTicketFacts } from '@/hooks/useTicketFacts';
import type { TicketForm } from '@/hooks/useTicketForm';
import { wasChangedByExit } from '@/lib/exits/levels';
import type { Listing } from '@/types/market';
import type { Side } from '@/types/records';
import { Sheet } from '@/ui/modals/shared/Sheet';
import { BuySide } from '@/ui/modals/trade_ticket/components/BuySide';
import { SellSide } from '@/ui/modals/trade_ticket/components/SellSide';
import { SideSwitch } from '@/ui/modals/trade_ticket/components/SideSwitch';
import { TicketBar } from '@/ui/modals/trade_ticket/components/TicketBar';

interface Props {
  pool: Listing;
  firstSide: Side;
  form: TicketForm;
  exitsForm: ExitsForm;
}

export const TicketBody = memo(function TicketBody(props: Props): ReactNode {
  const { pool, firstSide, form, exitsForm } = props;
  const [side, setSide] = useState(firstSide);
  const refresh = usePoolPolling(pool, TICKET_POLL_MS);
  const ticket = useTicket(pool, form, exitsForm);
  const { isBusy, isPending, end } = ticket.confirmation;
  const facts = useTicketFacts(pool, isPending);
  const { holding, priceUsd } = facts;
  const [atOpening] = useState(holding);
  const scroller = useRef<ScrollView>(null);

  // A browser cancels an animated scroll when a field takes the focus.
  const scrollTo = useCallback(
    (y: number) => scroller.current?.scrollTo({ y, animated: false }),
    []
  );

  function choose(chosen: Side): void {
    if (isPending()) return;
    end();
    setSide(chosen);
  }

  const bar = (
    <TicketBar
      pool={pool}
      side={side}
      priceUsd={priceUsd}
      ticket={ticket}
      hasExitFilled={wasChangedByExit(atOpening, holding)}
      onRetry={refresh}
    />
  );

  return (
    <Sheet prefix={side === 'buy' ? 'Buy' : 'Sell'} pool={pool} scrollRef={scroller} pinned={bar}>
      {atOpening && <SideSwitch side={side} isLocked={isBusy} onChoose={choose} />}
      {side === 'buy' && <BuySide pool={pool} facts={facts} ticket={ticket} onReveal={scrollTo} />}
      {side === 'sell' && holding && (
        <SellSide holding={holding} priceUsd={priceUsd} form={form} isLocked={isBusy} />
      )}
    </Sheet>
  );
});
