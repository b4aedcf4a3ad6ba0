import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Setback } from '@/hooks/useConfirmation';
import { useSimulator } from '@/hooks/useSimulator';
import { ticketFormSchema, type TicketFields, type TicketValues } from '@/lib/forms/ticketForms';
import { tokenKey } from '@/lib/market/identity';
import type { PoolRef } from '@/types/market';

export type TicketForm = UseFormReturn<TicketFields, unknown, TicketValues>;

const EMPTY: TicketFields = { amount: '', quantity: '', thesis: '', invalidation: '' };
const FIELD_ORDER = ['amount', 'quantity', 'thesis', 'invalidation'] as const;

/** Notes outlive a ticket that is closed without a trade. */
export function useTicketForm(pool: PoolRef): TicketForm {
  const { drafts } = useSimulator();
  const draftKey = tokenKey(pool);
  const form: TicketForm = useForm({
    resolver: zodResolver(ticketFormSchema),
    defaultValues: { ...EMPTY, ...drafts.get(draftKey) },
    mode: 'onChange',
  });
  useEffect(
    () =>
      form.subscribe({
        name: ['thesis', 'invalidation'],
        formState: { values: true },
        callback: ({ values: { thesis, invalidation } }) =>
          drafts.set(draftKey, { thesis, invalidation }),
      }),
    [form, draftKey, drafts]
  );
  return form;
}

/** Puts each message beside its field, and sends the user to the first. */
export function fieldSetback(form: TicketForm, messages: Partial<TicketFields>): Setback {
  const names = FIELD_ORDER.filter((name) => messages[name]);
  for (const name of names) form.setError(name, { message: messages[name] });
  return { focus: () => names[0] && form.setFocus(names[0]) };
}
