import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCanBuy } from '@/hooks/useHolding';
import type { Refresh } from '@/hooks/usePolling';
import { useKnownPrice, useQuoteFault } from '@/hooks/useQuote';
import type { TicketState } from '@/hooks/useTicket';
import { refusalWords } from '@/lib/trading/refusals';
import type { PoolRef } from '@/types/market';
import type { Side } from '@/types/records';
import { SellNotice } from '@/ui/modals/trade_ticket/components/SellNotice';
import { styles } from '@/ui/modals/trade_ticket/styles/ConfirmBar.styles';
import { Button } from '@/ui/shared/components/Button';
import { BuyNotice } from '@/ui/shared/connected/BuyNotice';
import { CheckRow } from '@/ui/shared/components/CheckRow';
import { Notice } from '@/ui/shared/components/Notice';
import { layout } from '@/ui/shared/styles/layout';
import { SIDE_TONES } from '@/ui/shared/styles/palette';

interface Props {
  pool: PoolRef;
  side: Side;
  ticket: TicketState;
  onRetry: Refresh;
}

export function ConfirmBar({ pool, side, ticket, onRetry }: Props): ReactNode {
  const [isVerified, setVerified] = useState(false);
  const canBuy = useCanBuy(pool);
  const priceUsd = useKnownPrice(pool);
  const isOpen = priceUsd !== null && (side === 'sell' || canBuy);
  const words = ticket.refusal && refusalWords(ticket.refusal);
  const fault = useQuoteFault();
  // The notice under a refused quote already gives its cause.
  const isExplained = ticket.refusal?.reason === 'quote-not-recent' && (!isOpen || fault !== null);
  const GateNotice = side === 'buy' ? BuyNotice : SellNotice;
  return (
    <View style={[layout.footer, styles.bar]}>
      {words && (
        <Notice
          kind="problem"
          title={words.title}
          detail={isExplained ? undefined : words.detail}
        />
      )}
      <GateNotice pool={pool} onRetry={onRetry} />
      <CheckRow
        testID="ticket-verified"
        label="Chain and contract verified"
        checked={isVerified}
        disabled={ticket.isBusy}
        onChange={setVerified}
      />
      <Button
        testID="ticket-confirm"
        kind={SIDE_TONES[side]}
        touch="commit"
        label="Confirm"
        busy={ticket.isBusy}
        disabled={!isOpen || !isVerified}
        onPress={() => priceUsd !== null && ticket.confirm(side, priceUsd)}
      />
    </View>
  );
}
