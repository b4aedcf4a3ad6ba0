import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useConfirmation, type Confirmation, type Setback } from '@/hooks/useConfirmation';
import { levelSetback, type ExitsForm } from '@/hooks/useExitsForm';
import { rootOf } from '@/hooks/useLive';
import { useSimulator } from '@/hooks/useSimulator';
import { fieldSetback, type TicketForm } from '@/hooks/useTicketForm';
import { exitPlan, isEdited, type ExitPlan } from '@/lib/forms/exitsForm';
import { parseSellSize } from '@/lib/forms/sellSize';
import type { TicketValues } from '@/lib/forms/ticketForms';
import { tokenKey } from '@/lib/market/identity';
import { fillWords } from '@/lib/trading/fillWords';
import { refusalWords, type Refusal } from '@/lib/trading/refusals';
import type { Ticket } from '@/stores/tickets';
import type { Confirmed } from '@/stores/trades';
import type { Holding } from '@/types/book';
import type { Listing } from '@/types/market';
import type { Side, Trade } from '@/types/records';

export interface TicketState {
  form: TicketForm;
  exitsForm: ExitsForm;
  areExitsOpen: boolean;
  setExitsOpen(isOpen: boolean): void;
  confirmation: Confirmation;
  confirm(side: Side, previewPriceUsd: string): void;
}

/** The way from Confirm to a toast or a refusal. */
export function useTicket(pool: Listing, form: TicketForm, exitsForm: ExitsForm): TicketState {
  const simulator = useSimulator();
  const { openTicket, drafts, toasts } = simulator;
  const navigation = useNavigation();
  const [areExitsOpen, setExitsOpen] = useState(false);
  const confirmation = useConfirmation(pool);
  const holding = (): Holding | undefined => rootOf(simulator).book.positions[tokenKey(pool)];

  const ticket = useRef<Ticket>(null);
  useEffect(() => {
    const opened = (ticket.current = openTicket());
    // The screen outlives its closing by an animation, and no buy may fill in that time.
    const stop = navigation.addListener('beforeRemove', opened.close);
    return () => {
      stop();
      opened.close();
    };
  }, [navigation, openTicket]);

  function setbackOf(side: Side, refusal: Refusal): Setback {
    if (refusal.reason === 'notes') return fieldSetback(form, refusal.problems);
    // The pause's own notice says it, and ends with it.
    if (refusal.reason === 'paused') return {};
    const { title, aboutAmount } = refusalWords(refusal);
    if (!aboutAmount) return { refusal };
    return fieldSetback(form, side === 'buy' ? { amount: title } : { quantity: title });
  }

  function announce(trade: Trade): void {
    const review = (): void => navigation.navigate('Trip', { token: pool, tradeId: trade.id });
    const action = holding() ? undefined : { label: 'Review', onPress: review };
    toasts.show({ ...fillWords(trade), action });
  }

  async function send(side: Side, order: (open: Ticket) => Promise<Confirmed>): Promise<void> {
    if (!ticket.current || confirmation.isPending()) return;
    confirmation.begin();
    const result = await order(ticket.current);
    if (!result.ok) return confirmation.end(setbackOf(side, result.refusal));
    if (side === 'buy') drafts.delete(tokenKey(pool));
    announce(result.value);
    if (navigation.isFocused()) navigation.goBack();
  }

  function buy({ amount, thesis, invalidation }: TicketValues, previewPriceUsd: string): void {
    const order = { pool, spendCents: amount, previewPriceUsd, notes: { thesis, invalidation } };
    const fields = exitsForm.getValues();
    if (!isEdited(fields)) return void send('buy', (open) => open.buy(order));
    const planAt = (quoteUsd: string): ExitPlan =>
      exitPlan(fields, holding()?.exits ?? null, quoteUsd);
    const setback = levelSetback(exitsForm, planAt(previewPriceUsd).problems);
    if (!setback) {
      return void send('buy', (open) => open.buy({ ...order, exits: (usd) => planAt(usd).levels }));
    }
    setExitsOpen(true);
    confirmation.end(setback);
  }

  function sell(): void {
    const qty = parseSellSize(form.getValues('quantity'), holding()?.qty ?? '0');
    if (qty.ok) void send('sell', (open) => open.sell({ pool, qty: qty.value }));
    else confirmation.end(fieldSetback(form, { quantity: qty.refusal }));
  }

  function confirm(side: Side, previewPriceUsd: string): void {
    if (confirmation.isPending()) return;
    if (side === 'sell') sell();
    else void form.handleSubmit((values) => buy(values, previewPriceUsd))();
  }

  return { form, exitsForm, areExitsOpen, setExitsOpen, confirmation, confirm };
}
