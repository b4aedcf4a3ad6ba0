import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useTotals } from '@/hooks/useHolding';
import type { TicketState } from '@/hooks/useTicket';
import type { TicketFacts } from '@/hooks/useTicketFacts';
import { isPositive } from '@/lib/money/decimal';
import { NO_FIGURE, quantityText } from '@/lib/money/display';
import { parseUsd } from '@/lib/money/typedAmount';
import { equityShareText } from '@/lib/trading/marks';
import { buyFill, sizeAfterBuy } from '@/lib/trading/pricing';
import type { PoolRef } from '@/types/market';
import { TermsLine } from '@/ui/modals/shared/TermsLine';
import { AmountInput } from '@/ui/modals/trade_ticket/components/AmountInput';
import { BuyDetails } from '@/ui/modals/trade_ticket/components/BuyDetails';
import { ExitsFold } from '@/ui/modals/trade_ticket/components/ExitsFold';
import { LeadFact } from '@/ui/modals/trade_ticket/components/LeadFact';
import { NoteInputs } from '@/ui/modals/trade_ticket/components/NoteInputs';
import { ThinPoolLine } from '@/ui/modals/trade_ticket/components/ThinPoolLine';
import { Deferred } from '@/ui/shared/components/Deferred';
import { FactCard } from '@/ui/shared/components/FactCard';
import { FactRow } from '@/ui/shared/components/FactRow';

interface Props {
  pool: PoolRef;
  facts: TicketFacts;
  ticket: TicketState;
  /** Scrolls the sheet to this offset. */
  onReveal(y: number): void;
}

function EquityShare({ grossCents }: { grossCents: number | undefined }): ReactNode {
  const totals = useTotals();
  const share = grossCents === undefined ? NO_FIGURE : equityShareText(grossCents, totals);
  return <FactRow label="Share of equity" testID="ticket-share" value={share} />;
}

export function BuySide({ pool, facts, ticket, onReveal }: Props): ReactNode {
  const { priceUsd, holding, cash, roomCents } = facts;
  const { form, areExitsOpen } = ticket;
  const isLocked = ticket.confirmation.isBusy;
  const typed = useWatch({ control: form.control, name: 'amount' });
  const { fill, sizeAfter } = useMemo(() => {
    const spend = parseUsd(typed);
    const order = spend.ok && spend.value > 0 && priceUsd ? buyFill(spend.value, priceUsd) : null;
    const size = order && isPositive(order.qty) ? sizeAfterBuy(holding, order) : null;
    return { fill: order, sizeAfter: size };
  }, [typed, priceUsd, holding]);

  return (
    <>
      <AmountInput
        form={form}
        typed={typed}
        cash={cash}
        roomCents={roomCents}
        isLocked={isLocked}
      />
      <FactCard>
        <LeadFact
          label="Estimated quantity"
          testID="ticket-estimate"
          value={fill ? quantityText(fill.qty) : NO_FIGURE}
        />
        {fill && <ThinPoolLine pool={pool} side="buy" grossCents={fill.grossCents} />}
        <EquityShare grossCents={fill?.grossCents} />
      </FactCard>
      <NoteInputs form={form} isLocked={isLocked} onReveal={onReveal} />
      <ExitsFold
        form={ticket.exitsForm}
        held={holding?.exits ?? null}
        size={areExitsOpen ? sizeAfter : null}
        priceUsd={priceUsd}
        isOpen={areExitsOpen}
        isLocked={isLocked}
        onToggle={ticket.setExitsOpen}
        onReveal={onReveal}
      />
      <Deferred>
        {typed === '' ? (
          <TermsLine priceUsd={priceUsd} />
        ) : (
          <BuyDetails
            priceUsd={priceUsd}
            fill={fill}
            sizeAfter={sizeAfter}
            cash={cash}
            isHeld={holding !== undefined}
          />
        )}
      </Deferred>
    </>
  );
}
