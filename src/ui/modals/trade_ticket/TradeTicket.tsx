import type { ReactNode } from 'react';

import { useExitsForm } from '@/hooks/useExitsForm';
import { useTicketForm } from '@/hooks/useTicketForm';
import { TicketBody } from '@/ui/modals/trade_ticket/components/TicketBody';
import type { StackProps } from '@/ui/navigation/routes';

/** A form redraws its owner whenever its state changes, so this owns them and draws nothing else. */
export function TradeTicket({ route: { params } }: StackProps<'Ticket'>): ReactNode {
  const form = useTicketForm(params.pool);
  const exitsForm = useExitsForm();
  return (
    <TicketBody pool={params.pool} firstSide={params.side} form={form} exitsForm={exitsForm} />
  );
}
