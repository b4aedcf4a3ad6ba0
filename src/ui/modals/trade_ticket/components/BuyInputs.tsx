import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { NOTE_LENGTH } from '@/constants/limits';
import { useBook } from '@/hooks/useLive';
import type { BuyForm } from '@/hooks/useTicket';
import { capRoomCents } from '@/lib/discipline/cap';
import { briefUsdText, plainUsd, usdText } from '@/lib/money/display';
import type { PoolRef } from '@/types/market';
import { Presets } from '@/ui/modals/trade_ticket/components/Presets';
import { FactRow } from '@/ui/shared/components/FactRow';
import { FormField } from '@/ui/shared/components/FormField';
import { layout } from '@/ui/shared/styles/layout';

const DOLLAR_PRESETS = ['50', '100', '500'].map((fill) => ({
  id: `usd-${fill}`,
  text: `$${fill}`,
  fill,
}));
const NOTES = [
  ['thesis', 'Thesis', 'Why are you buying?'],
  ['invalidation', 'Invalidation', 'What would show that you were wrong?'],
] as const;

interface Props {
  pool: PoolRef;
  form: BuyForm;
  isLocked: boolean;
}

function BuyPresets({
  form,
  isLocked,
  maxCents,
}: Omit<Props, 'pool'> & { maxCents: number }): ReactNode {
  return (
    <Presets
      presets={[...DOLLAR_PRESETS, { id: 'max', text: 'Max', fill: plainUsd(maxCents) }]}
      typed={useWatch({ control: form.control, name: 'amount' })}
      isLocked={isLocked}
      onFill={(text) => form.setValue('amount', text, { shouldValidate: true })}
    />
  );
}

export function BuyInputs({ pool, form, isLocked }: Props): ReactNode {
  const { cash, roomCents, needsNotes } = useBook((book) => ({
    cash: book.portfolio.cash,
    roomCents: capRoomCents(book, pool),
    needsNotes: book.settings.packOwned,
  }));
  const shared = { control: form.control, readOnly: isLocked };
  return (
    <View style={layout.close}>
      <FormField
        {...shared}
        name="amount"
        testID="ticket-amount"
        label="Amount in USD"
        aside={`Cash ${usdText(cash)}`}
        placeholder="0.00"
        inputMode="decimal"
      />
      <BuyPresets form={form} isLocked={isLocked} maxCents={Math.min(cash, roomCents ?? cash)} />
      {roomCents !== null && (
        <FactRow
          label="SpaceReserve under your cap"
          testID="ticket-cap"
          value={briefUsdText(roomCents)}
        />
      )}
      {needsNotes &&
        NOTES.map(([name, label, placeholder]) => (
          <FormField
            {...shared}
            key={name}
            name={name}
            testID={`ticket-${name}`}
            label={label}
            aside={`${NOTE_LENGTH.min}–${NOTE_LENGTH.max} characters`}
            placeholder={placeholder}
            multiline
          />
        ))}
    </View>
  );
}
