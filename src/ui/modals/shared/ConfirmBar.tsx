import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { styles } from '@/ui/modals/shared/styles/ConfirmBar.styles';
import { Button } from '@/ui/shared/components/Button';
import { CheckRow } from '@/ui/shared/components/CheckRow';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  kind?: 'mint' | 'rose';
  /** False while something other than the checkbox holds Confirm back. */
  isOpen: boolean;
  isBusy: boolean;
  /** For a change that makes no trade, and so needs no tick. */
  isTickWaived?: boolean;
  onConfirm(): void;
  /** The one notice. */
  children: ReactNode;
}

export function ConfirmBar(props: Props): ReactNode {
  const { kind, isOpen, isBusy, isTickWaived = false, onConfirm, children } = props;
  const [isVerified, setVerified] = useState(false);
  return (
    <View style={[layout.footer, styles.bar]}>
      {children}
      <CheckRow
        testID="ticket-verified"
        label="Chain and contract verified"
        checked={isVerified}
        disabled={isBusy}
        onChange={setVerified}
      />
      <Button
        testID="ticket-confirm"
        kind={kind}
        touch="commit"
        label="Confirm"
        busy={isBusy}
        disabled={!isOpen || !(isVerified || isTickWaived)}
        onPress={onConfirm}
      />
    </View>
  );
}
