import { memo, useRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { useExitFields } from '@/hooks/useExitsForm';
import { useSimulator } from '@/hooks/useSimulator';
import { exitPlan } from '@/lib/forms/exitsForm';
import { exitsText } from '@/lib/trading/exitWords';
import { ExitInputs, type ExitInputsProps } from '@/ui/modals/exits/components/ExitInputs';
import { styles } from '@/ui/modals/trade_ticket/styles/ExitsFold.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { Icon } from '@/ui/shared/components/Icon';
import { Tap } from '@/ui/shared/components/Tap';
import { layout } from '@/ui/shared/styles/layout';

interface Props extends ExitInputsProps {
  isOpen: boolean;
  onToggle(isOpen: boolean): void;
  onReveal(y: number): void;
}

/** Folding it away keeps what was typed, so its row then names the levels. */
export const ExitsFold = memo(function ExitsFold(props: Props): ReactNode {
  const { isOpen, onToggle, onReveal, ...rest } = props;
  const isUnfolding = useRef(false);
  const fields = useExitFields(rest.form);
  if (!useSimulator().exits.isOffered) return null;
  const levels = isOpen ? null : exitsText(exitPlan(fields, rest.held, rest.priceUsd).levels);

  function toggle(): void {
    isUnfolding.current = !isOpen;
    onToggle(!isOpen);
  }

  // On a small phone the fields unfold below the fold.
  function reveal({ nativeEvent }: LayoutChangeEvent): void {
    if (isUnfolding.current) onReveal(nativeEvent.layout.y);
    isUnfolding.current = false;
  }

  return (
    <View onLayout={reveal} style={styles.card}>
      <Tap
        testID="ticket-exits"
        label={null}
        aria-expanded={isOpen}
        onPress={toggle}
        style={layout.row}
      >
        <AppText variant="chip" style={layout.fill}>
          {levels ?? 'Stop and target'}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} tone="mint" />
      </Tap>
      {isOpen && (
        <View style={styles.inputs}>
          <ExitInputs {...rest} />
        </View>
      )}
    </View>
  );
});
