import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useTotals } from '@/hooks/useHolding';
import { useKnownPrice } from '@/hooks/useQuote';
import type { TicketState } from '@/hooks/useTicket';
import { isPositive } from '@/lib/money/decimal';
import { NO_FIGURE, quantityText } from '@/lib/money/display';
import { parseUsd } from '@/lib/money/typedAmount';
import { equityShareText, type Totals } from '@/lib/trading/marks';
import { buyFill, sizeAfterBuy } from '@/lib/trading/pricing';
import type { Holding } from '@/types/book';
import type { PoolRef } from '@/types/market';
import { AmountInput } from '@/ui/modals/trade_ticket/components/AmountInput';
import { BuyDetails } from '@/ui/modals/trade_ticket/components/BuyDetails';
import { ExitsFold } from '@/ui/modals/trade_ticket/components/ExitsFold';
import { LeadFact } from '@/ui/modals/trade_ticket/components/LeadFact';
import { NoteInputs } from '@/ui/modals/trade_ticket/components/NoteInputs';
import { ThinPoolLine } from '@/ui/modals/trade_ticket/components/ThinPoolLine';
import { FactCard } from '@/ui/shared/components/FactCard';
import { FactRow } from '@/ui/shared/components/FactRow';

interface Props {
  pool: PoolRef;
  holding: Holding | undefined;
  ticket: TicketState;
}

function TypedBuy({ pool, holding, ticket, totals }: Props & { totals: Totals }): ReactNode {
  const { form } = ticket;
  const isLocked = ticket.confirmation.isBusy;
  const typed = useWatch({ control: form.control, name: 'amount' });
  const priceUsd = useKnownPrice(pool);
  const order = useMemo(() => {
    const spend = parseUsd(typed);
    const fill = spend.ok && spend.value > 0 && priceUsd ? buyFill(spend.value, priceUsd) : null;
    const sizeAfter = fill && isPositive(fill.qty) ? sizeAfterBuy(holding, fill) : null;
    return { priceUsd, fill, sizeAfter };
  }, [typed, priceUsd, holding]);
  // The field and the estimate are drawn first, and the rest follows.
  const later = useDeferredValue<typeof order | null>(order, null);
  const { fill } = order;

  return (
    <>
      <AmountInput pool={pool} form={form} typed={typed} isLocked={isLocked} />
      <FactCard>
        <LeadFact
          label="Estimated quantity"
          testID="ticket-estimate"
          value={fill ? quantityText(fill.qty) : NO_FIGURE}
        />
        {fill && <ThinPoolLine pool={pool} side="buy" grossCents={fill.grossCents} />}
        <FactRow
          label="Share of equity"
          testID="ticket-share"
          value={fill ? equityShareText(fill.grossCents, totals) : NO_FIGURE}
        />
      </FactCard>
      <NoteInputs form={form} isLocked={isLocked} />
      <ExitsFold
        form={ticket.exitsForm}
        held={holding?.exits ?? null}
        size={later?.sizeAfter ?? null}
        priceUsd={priceUsd}
        isOpen={ticket.areExitsOpen}
        isLocked={isLocked}
        onToggle={ticket.setExitsOpen}
      />
      {later && <BuyDetails {...later} isHeld={holding !== undefined} />}
    </>
  );
}

/** Equity is read out here, so that a keystroke does not add up every position. */
export function BuySide(props: Props): ReactNode {
  return <TypedBuy {...props} totals={useTotals()} />;
}
