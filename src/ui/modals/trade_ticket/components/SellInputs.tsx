import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { SellForm } from '@/hooks/useTicket';
import { quantityText } from '@/lib/money/display';
import { portionOf } from '@/lib/trading/pricing';
import type { Holding } from '@/types/book';
import { Presets } from '@/ui/modals/trade_ticket/components/Presets';
import { FormField } from '@/ui/shared/components/FormField';
import { layout } from '@/ui/shared/styles/layout';

const PERCENTS = [25, 50, 100];

interface Props {
  holding: Holding;
  form: SellForm;
  isLocked: boolean;
}

/** A preset types its exact quantity into the field, so the field alone says what is sold. */
export function SellInputs({ holding: { qty }, form, isLocked }: Props): ReactNode {
  const presets = PERCENTS.map((percent) => ({
    id: String(percent),
    text: `${percent}%`,
    fill: portionOf(qty, percent),
  }));
  return (
    <View style={layout.close}>
      <FormField
        control={form.control}
        name="quantity"
        testID="ticket-quantity"
        label="Quantity"
        aside={`You hold ${quantityText(qty)}`}
        placeholder="0"
        inputMode="decimal"
        readOnly={isLocked}
      />
      <Presets
        presets={[...presets, { id: 'max', text: 'Max', fill: qty }]}
        typed={useWatch({ control: form.control, name: 'quantity' })}
        isLocked={isLocked}
        onFill={(text) => form.setValue('quantity', text, { shouldValidate: true })}
      />
    </View>
  );
}
