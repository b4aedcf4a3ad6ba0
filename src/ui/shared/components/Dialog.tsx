import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBrowserBack } from '@/hooks/useBrowserBack';
import { AppText } from '@/ui/shared/components/AppText';
import { Button } from '@/ui/shared/components/Button';
import { useReducedMotion } from '@/ui/shared/components/Moving';
import { Scroller } from '@/ui/shared/components/Scroller';
import { TapShield } from '@/ui/shared/components/TapShield';
import { styles } from '@/ui/shared/components/styles/Dialog.styles';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  title: string;
  onClose(): void;
  /** A destructive action, beside Cancel. Without one, the dialog only closes. */
  action?: { label: string; onPress(): void; disabled?: boolean; busy: boolean };
  /** Stays in view above the buttons while the rest scrolls. */
  pinned?: ReactNode;
  children: ReactNode;
}

export function Dialog({ title, onClose, action, pinned, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const close = (): void => void (action?.busy || onClose());
  useBrowserBack(close);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={close}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.centre, { marginTop: top, marginBottom: bottom }]}>
          <View style={styles.dialog}>
            <Scroller contentContainerStyle={layout.stack}>
              <AppText role="heading" variant="dialogTitle">
                {title}
              </AppText>
              {children}
            </Scroller>
            {pinned}
            <View style={layout.row}>
              <Button
                testID="dialog-cancel"
                kind="outlined"
                label={action ? 'Cancel' : 'Close'}
                disabled={action?.busy}
                onPress={close}
                style={layout.fill}
              />
              {action && (
                <Button
                  testID="dialog-confirm"
                  kind="rose"
                  touch="commit"
                  style={layout.fill}
                  {...action}
                />
              )}
            </View>
          </View>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}
