import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useSimulator } from '@/hooks/useSimulator';
import {
  buyFormSchema,
  sellFormSchema,
  type BuyFields,
  type BuyValues,
  type SellFields,
  type SellValues,
} from '@/lib/forms/ticketForms';
import { tokenKey } from '@/lib/market/identity';
import { fillWords } from '@/lib/trading/fillWords';
import { refusalWords, type Refusal } from '@/lib/trading/refusals';
import type { Confirmed, Ticket } from '@/stores/tickets';
import type { Listing } from '@/types/market';
import type { Side } from '@/types/records';

export type BuyForm = UseFormReturn<BuyFields, unknown, BuyValues>;
export type SellForm = UseFormReturn<SellFields, unknown, SellValues>;

export interface TicketState {
  buyForm: BuyForm;
  sellForm: SellForm;
  isBusy: boolean;
  /** The last refusal, unless it is shown beside a field. */
  refusal: Refusal | null;
  clearRefusal(): void;
  confirm(side: Side, previewPriceUsd: string): void;
}

const NO_NOTES = { thesis: '', invalidation: '' };
const FOCUS = { shouldFocus: true };

/** The ticket's two forms, and the way from Confirm to a toast or a refusal. */
export function useTicket(pool: Listing): TicketState {
  const { openTicket, drafts, toasts } = useSimulator();
  const navigation = useNavigation();
  const draftKey = tokenKey(pool);
  const [isBusy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const buyForm: BuyForm = useForm({
    resolver: zodResolver(buyFormSchema),
    defaultValues: { amount: '', ...(drafts.get(draftKey) ?? NO_NOTES) },
    mode: 'onChange',
  });
  const sellForm: SellForm = useForm({
    resolver: zodResolver(sellFormSchema),
    defaultValues: { quantity: '' },
    mode: 'onChange',
  });

  const ticket = useRef<Ticket>(null);
  useEffect(() => {
    // An earlier toast would cover the checkbox.
    toasts.dismiss();
    const opened = (ticket.current = openTicket());
    // The screen outlives its closing by an animation, and no buy may fill in that time.
    const stop = navigation.addListener('beforeRemove', opened.close);
    return () => {
      stop();
      opened.close();
    };
  }, [navigation, openTicket, toasts]);

  useEffect(
    () =>
      buyForm.subscribe({
        name: ['thesis', 'invalidation'],
        formState: { values: true },
        callback: ({ values: { thesis, invalidation } }) =>
          drafts.set(draftKey, { thesis, invalidation }),
      }),
    [buyForm, draftKey, drafts]
  );

  function show(side: Side, refused: Refusal): void {
    const { title: message, aboutAmount } = refusalWords(refused);
    if (refused.reason === 'notes') {
      for (const field of ['invalidation', 'thesis'] as const) {
        if (refused.problems[field])
          buyForm.setError(field, { message: refused.problems[field] }, FOCUS);
      }
    } else if (!aboutAmount) setRefusal(refused);
    else if (side === 'buy') buyForm.setError('amount', { message }, FOCUS);
    else sellForm.setError('quantity', { message }, FOCUS);
  }

  async function send(side: Side, order: (open: Ticket) => Promise<Confirmed>): Promise<void> {
    if (!ticket.current) return;
    setBusy(true);
    setRefusal(null);
    const result = await order(ticket.current);
    if (!result.ok) {
      setBusy(false);
      return show(side, result.refusal);
    }
    if (side === 'buy') drafts.delete(draftKey);
    toasts.show(fillWords(result.value));
    if (navigation.isFocused()) navigation.goBack();
  }

  function confirm(side: Side, previewPriceUsd: string): void {
    const buy = ({ amount: spendCents, ...notes }: BuyValues): Promise<void> =>
      send(side, (open) => open.buy({ pool, spendCents, previewPriceUsd, notes }));
    const sell = ({ quantity: qty }: SellValues): Promise<void> =>
      send(side, (open) => open.sell({ pool, qty }));
    void (side === 'buy' ? buyForm.handleSubmit(buy) : sellForm.handleSubmit(sell))();
  }

  return { buyForm, sellForm, isBusy, refusal, clearRefusal: () => setRefusal(null), confirm };
}
