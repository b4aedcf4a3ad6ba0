import { memo, useCallback, useMemo, type ReactNode } from 'react';

import { MIN_BUY_CENTS } from '@/constants/limits';
import type { TicketFacts } from '@/hooks/useTicketFacts';
import type { TicketForm } from '@/hooks/useTicketForm';
import { briefUsdText, plainUsd, usdText } from '@/lib/money/display';
import { capReachedText } from '@/lib/trading/refusals';
import { Presets } from '@/ui/modals/shared/Presets';
import { FormField } from '@/ui/shared/components/FormField';

const DOLLAR_PRESETS = ['50', '100', '500'].map((value) => ({
  id: `ticket-preset-usd-${value}`,
  text: `$${value}`,
  value,
}));

interface Props extends Pick<TicketFacts, 'cash' | 'roomCents'> {
  form: TicketForm;
  typed: string;
  isLocked: boolean;
}

export const AmountInput = memo(function AmountInput(props: Props): ReactNode {
  const { form, typed, cash, roomCents, isLocked } = props;
  // With no room left, the smallest buy gets the refusal that names the limit.
  const most = plainUsd(Math.max(MIN_BUY_CENTS, Math.min(cash, roomCents ?? cash)));
  const presets = useMemo(
    () => [...DOLLAR_PRESETS, { id: 'ticket-preset-max', text: 'Max', value: most }],
    [most]
  );
  const fill = useCallback(
    (text: string) => form.setValue('amount', text, { shouldValidate: true }),
    [form]
  );
  const isCapFull = roomCents !== null && roomCents < MIN_BUY_CENTS;
  const room = roomCents === null ? '' : ` · ${briefUsdText(roomCents)} left under your cap`;
  return (
    <>
      <FormField
        control={form.control}
        name="amount"
        testID="ticket-amount"
        label="Amount in USD"
        aside={`Cash ${usdText(cash)}${room}`}
        placeholder="0.00"
        inputMode="decimal"
        readOnly={isLocked}
        error={isCapFull && typed !== '' ? capReachedText(roomCents) : undefined}
      />
      <Presets
        label="Amounts"
        presets={presets}
        chosen={presets.some(({ value }) => value === typed) ? typed : null}
        isLocked={isLocked}
        onChoose={fill}
      />
    </>
  );
});
