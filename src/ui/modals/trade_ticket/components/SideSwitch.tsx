import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Side } from '@/types/records';
import { styles } from '@/ui/modals/trade_ticket/styles/SideSwitch.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { Tap } from '@/ui/shared/components/Tap';
import { layout } from '@/ui/shared/styles/layout';

const SIDES = [
  ['buy', 'Buy'],
  ['sell', 'Sell'],
] as const;

interface Props {
  side: Side;
  isLocked: boolean;
  onChoose(side: Side): void;
}

export function SideSwitch({ side, isLocked, onChoose }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label="Side" style={layout.row}>
      {SIDES.map(([option, text]) => (
        <Tap
          key={option}
          testID={`ticket-side-${option}`}
          role="radio"
          touch="act"
          label={text}
          aria-checked={option === side}
          disabled={isLocked}
          onPress={() => onChoose(option)}
          style={[styles.side, option === side && styles[option]]}
        >
          <AppText variant="strong" tone={option === side ? 'page' : 'muted'}>
            {text}
          </AppText>
        </Tap>
      ))}
    </View>
  );
}
