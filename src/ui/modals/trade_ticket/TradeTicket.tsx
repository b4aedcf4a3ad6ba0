import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useHolding } from '@/hooks/useHolding';
import { usePoolPolling } from '@/hooks/usePolling';
import { useTicket } from '@/hooks/useTicket';
import type { Side } from '@/types/records';
import { BuyInputs } from '@/ui/modals/trade_ticket/components/BuyInputs';
import { BuyPreview } from '@/ui/modals/trade_ticket/components/BuyPreview';
import { ConfirmBar } from '@/ui/modals/trade_ticket/components/ConfirmBar';
import { ContractCard } from '@/ui/modals/trade_ticket/components/ContractCard';
import { NamesakeNotice } from '@/ui/modals/trade_ticket/components/NamesakeNotice';
import { SellInputs } from '@/ui/modals/trade_ticket/components/SellInputs';
import { SellPreview } from '@/ui/modals/trade_ticket/components/SellPreview';
import { SideSwitch } from '@/ui/modals/trade_ticket/components/SideSwitch';
import { TicketSheet } from '@/ui/modals/trade_ticket/components/TicketSheet';
import { styles } from '@/ui/modals/trade_ticket/styles/TradeTicket.styles';
import type { StackProps } from '@/ui/navigation/routes';
import { CheckRow } from '@/ui/shared/components/CheckRow';
import { LatestNoteCard } from '@/ui/shared/components/NoteCard';
import { QuoteBadgeButton } from '@/ui/shared/components/QuoteBadgeButton';
import { Scroller } from '@/ui/shared/components/Scroller';
import { SourceTag } from '@/ui/shared/components/SourceTag';
import { layout } from '@/ui/shared/styles/layout';

export function TradeTicket({ route, navigation }: StackProps<'Ticket'>): ReactNode {
  const { pool } = route.params;
  const [side, setSide] = useState(route.params.side);
  const [isVerified, setVerified] = useState(false);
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
          <View style={layout.spread}>
            <QuoteBadgeButton testID="ticket-badge" pool={pool} />
            <SourceTag />
          </View>
          <SideSwitch
            side={side}
            canSell={holding !== undefined}
            isLocked={isBusy}
            onChoose={choose}
          />
        </View>
        {side === 'buy' && (
          <>
            <BuyInputs pool={pool} form={buyForm} isLocked={isBusy} />
            <BuyPreview pool={pool} form={buyForm} />
            <NamesakeNotice pool={pool} />
          </>
        )}
        {side === 'sell' && holding && (
          <>
            <SellInputs holding={holding} form={sellForm} isLocked={isBusy} />
            <LatestNoteCard holding={holding} />
            <SellPreview holding={holding} form={sellForm} />
          </>
        )}
        <ContractCard pool={pool} />
        <CheckRow
          testID="ticket-verified"
          label="Chain and contract verified"
          checked={isVerified}
          disabled={isBusy}
          onChange={setVerified}
        />
      </Scroller>
      <ConfirmBar
        pool={pool}
        side={side}
        ticket={ticket}
        isVerified={isVerified}
        onRetry={refresh}
      />
    </TicketSheet>
  );
}
