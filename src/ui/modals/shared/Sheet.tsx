import { useNavigation } from '@react-navigation/native';
import { memo, useLayoutEffect, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSimulator } from '@/hooks/useSimulator';
import { shortSymbolText } from '@/lib/text/symbol';
import type { PoolRef } from '@/types/market';
import { ContractLines } from '@/ui/modals/shared/ContractLines';
import { styles } from '@/ui/modals/shared/styles/Sheet.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { IconButton } from '@/ui/shared/components/IconButton';
import { Scroller } from '@/ui/shared/components/Scroller';
import { QuoteStatusButton } from '@/ui/shared/connected/QuoteLine';
import { layout } from '@/ui/shared/styles/layout';

interface HeaderProps {
  /** Stands before the symbol in the title. */
  prefix: string;
  pool: PoolRef;
}

interface Props extends HeaderProps {
  /** Only as tall as its content, over the screen that opened it. */
  isSmall?: boolean;
  scrollRef?: Ref<ScrollView>;
  pinned: ReactNode;
  children: ReactNode;
}

const Header = memo(function Header({ prefix, pool }: HeaderProps): ReactNode {
  const { goBack } = useNavigation();
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="dialogTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={layout.fill}
      >
        {`${prefix} ${shortSymbolText(pool)}`}
      </AppText>
      <QuoteStatusButton testID="ticket-badge" pool={pool} />
      <IconButton testID="ticket-close" icon="x" size={24} label="Close" onPress={goBack} />
    </View>
  );
});

/** A form about one pool. It shrinks above the keyboard, so that what is pinned stays in view. */
export function Sheet(props: Props): ReactNode {
  const { prefix, pool, isSmall = false, scrollRef, pinned, children } = props;
  const { goBack } = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const { toasts } = useSimulator();
  // A toast would cover the header, and on iOS lie under the sheet.
  useLayoutEffect(() => {
    toasts.dismiss();
    return toasts.hold();
  }, [toasts]);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[isSmall ? styles.scrim : styles.backdrop, { paddingTop: top }]}
    >
      <View
        onAccessibilityEscape={goBack}
        style={[styles.sheet, isSmall ? layout.shrink : layout.fill, { paddingBottom: bottom }]}
      >
        <Header prefix={prefix} pool={pool} />
        <Scroller ref={scrollRef} contentContainerStyle={styles.content}>
          <ContractLines pool={pool} />
          {children}
        </Scroller>
        {pinned}
      </View>
    </KeyboardAvoidingView>
  );
}
