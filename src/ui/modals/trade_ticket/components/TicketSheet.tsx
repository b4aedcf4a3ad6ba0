import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { inlineSymbol } from '@/lib/text/symbol';
import type { Side } from '@/types/records';
import { styles } from '@/ui/modals/trade_ticket/styles/TicketSheet.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { IconButton } from '@/ui/shared/components/IconButton';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  side: Side;
  symbol: string;
  onClose(): void;
  children: ReactNode;
}

/** Shrinks above the keyboard, so that whatever is pinned to its bottom stays in view. */
export function TicketSheet({ side, symbol, onClose, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.backdrop, { paddingTop: top }]}
    >
      <View onAccessibilityEscape={onClose} style={[styles.sheet, { paddingBottom: bottom }]}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="dialogTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            style={layout.fill}
          >
            {`${side === 'buy' ? 'Buy' : 'Sell'} ${inlineSymbol(symbol)}`}
          </AppText>
          <IconButton testID="ticket-close" icon="x" size={24} label="Close" onPress={onClose} />
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
