import { useCallback, useMemo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useQuoteFault } from '@/hooks/useQuote';
import type { TicketForm } from '@/hooks/useTicketForm';
import { sellPreview } from '@/lib/forms/sellSize';
import { NO_FIGURE, quantityText, signedUsdText, usdText } from '@/lib/money/display';
import { leavesDust } from '@/lib/trading/pricing';
import type { Holding } from '@/types/book';
import { Presets } from '@/ui/modals/shared/Presets';
import { LeadFact } from '@/ui/modals/trade_ticket/components/LeadFact';
import { SellDetails } from '@/ui/modals/trade_ticket/components/SellDetails';
import { ThinPoolLine } from '@/ui/modals/trade_ticket/components/ThinPoolLine';
import { Deferred } from '@/ui/shared/components/Deferred';
import { FactCard } from '@/ui/shared/components/FactCard';
import { FactRow } from '@/ui/shared/components/FactRow';
import { Field } from '@/ui/shared/components/Field';
import { Notice } from '@/ui/shared/components/Notice';
import { toneOf } from '@/ui/shared/styles/palette';

const ALL = '100%';
const SHARES = [25, 50, 100].map((percent) => ({
  id: `ticket-preset-${percent}`,
  text: `${percent}%`,
  value: `${percent}%`,
}));

interface Props {
  holding: Holding;
  priceUsd: string | null;
  form: TicketForm;
  isLocked: boolean;
}

/** A preset types its percentage into the field, so the field alone says what is sold. */
export function SellSide({ holding, priceUsd, form, isLocked }: Props): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'quantity' });
  const { ref, value: typed, onChange } = field;
  const { fill, problem } = useMemo(
    () => sellPreview(typed, holding, priceUsd),
    [typed, holding, priceUsd]
  );
  const choose = useCallback(
    (text: string) => form.setValue('quantity', text, { shouldValidate: true }),
    [form]
  );
  const areExitsWaiting = useQuoteFault() !== null && holding.exits !== null;
  const isDusty = fill !== null && leavesDust(holding, fill);

  return (
    <>
      <Field
        ref={ref}
        testID="ticket-quantity"
        label="Quantity or %"
        aside={`You hold ${quantityText(holding.qty)}`}
        placeholder="0"
        inputMode="decimal"
        readOnly={isLocked}
        value={typed}
        onChangeText={onChange}
        error={problem ?? fieldState.error?.message}
      />
      <Presets
        label="Shares of your holding"
        presets={SHARES}
        chosen={fill?.qty === holding.qty ? ALL : typed}
        isLocked={isLocked}
        onChoose={choose}
      />
      <FactCard>
        <LeadFact
          label="Net proceeds"
          testID="ticket-net"
          value={fill ? usdText(fill.netCents) : NO_FIGURE}
        />
        {fill && <ThinPoolLine pool={holding} side="sell" grossCents={fill.grossCents} />}
        <FactRow
          label="Realized P&L"
          term="realized"
          value={fill ? signedUsdText(fill.realizedPnlCents) : NO_FIGURE}
          tone={toneOf(fill?.realizedPnlCents)}
        />
      </FactCard>
      {isDusty && (
        <Notice
          detail="This leaves tokens worth less than a cent."
          action={{ label: 'Sell 100%', onPress: () => choose(ALL), disabled: isLocked }}
        />
      )}
      {!isDusty && fill?.netCents === 0 && (
        <Notice detail="These tokens are worth less than a cent, so this sell brings in $0.00. It still goes through." />
      )}
      {areExitsWaiting && fill && fill.qty !== holding.qty && (
        <Notice
          kind="caution"
          detail="Your exits then count from this sell. A level reached before it will not fill."
        />
      )}
      <Deferred>
        <SellDetails holding={holding} priceUsd={priceUsd} fill={fill} isTyped={typed !== ''} />
      </Deferred>
    </>
  );
}
