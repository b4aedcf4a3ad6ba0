import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useHolding } from '@/hooks/useHolding';
import { usePoolPolling } from '@/hooks/usePolling';
import { useTicket } from '@/hooks/useTicket';
import type { Side } from '@/types/records';
import { BuyInputs } from '@/ui/modals/trade_ticket/components/BuyInputs';
import { BuyPreview } from '@/ui/modals/trade_ticket/components/BuyPreview';
import { ConfirmBar } from '@/ui/modals/trade_ticket/components/ConfirmBar';
import { ContractLines } from '@/ui/modals/trade_ticket/components/ContractLines';
import { NamesakeNotice } from '@/ui/modals/trade_ticket/components/NamesakeNotice';
import { SellInputs } from '@/ui/modals/trade_ticket/components/SellInputs';
import { SellPreview } from '@/ui/modals/trade_ticket/components/SellPreview';
import { SideSwitch } from '@/ui/modals/trade_ticket/components/SideSwitch';
import { TicketSheet } from '@/ui/modals/trade_ticket/components/TicketSheet';
import { styles } from '@/ui/modals/trade_ticket/styles/TradeTicket.styles';
import type { StackProps } from '@/ui/navigation/routes';
import { LatestNoteCard } from '@/ui/shared/connected/NoteCard';
import { QuoteLine } from '@/ui/shared/connected/QuoteLine';
import { Scroller } from '@/ui/shared/components/Scroller';

export function TradeTicket({ route, navigation }: StackProps<'Ticket'>): ReactNode {
  const { pool } = route.params;
  const [side, setSide] = useState(route.params.side);
  const holding = useHolding(pool);
  const refresh = usePoolPolling(pool);
  const ticket = useTicket(pool);
  const { buyForm, sellForm, isBusy } = ticket;

  const choose = (chosen: Side): void => {
    ticket.clearRefusal();
    setSide(chosen);
  };

  return (
    <TicketSheet side={side} symbol={pool.symbol} onClose={navigation.goBack}>
      <Scroller contentContainerStyle={styles.content}>
        <View>
          <QuoteLine testID="ticket-badge" pool={pool} />
          <ContractLines pool={pool} />
        </View>
        <SideSwitch
          side={side}
          canSell={holding !== undefined}
          isLocked={isBusy}
          onChoose={choose}
        />
        {side === 'buy' && (
          <>
            <BuyInputs pool={pool} form={buyForm} isLocked={isBusy} />
            <NamesakeNotice pool={pool} />
            <BuyPreview pool={pool} form={buyForm} />
          </>
        )}
        {side === 'sell' && holding && (
          <>
            <SellInputs holding={holding} form={sellForm} isLocked={isBusy} />
            <SellPreview holding={holding} form={sellForm} />
            <LatestNoteCard holding={holding} />
          </>
        )}
      </Scroller>
      <ConfirmBar pool={pool} side={side} ticket={ticket} onRetry={refresh} />
    </TicketSheet>
  );
}
