import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EXIT_KINDS, levelOf, type ExitKind } from '@/lib/forms/exitsForm';
import { priceText } from '@/lib/money/display';
import type { ExitLevels } from '@/types/records';
import { AppText } from '@/ui/shared/components/AppText';
import { Tap } from '@/ui/shared/components/Tap';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  held: ExitLevels;
  isLocked: boolean;
  onRemove(kind: ExitKind): void;
}

/** The levels in force. Removing one needs no quote and no tick. */
export function HeldExits({ held, isLocked, onRemove }: Props): ReactNode {
  return (
    <View>
      {EXIT_KINDS.filter((kind) => levelOf(held, kind)).map((kind) => (
        <View key={kind} style={layout.spread}>
          <AppText variant="value">{`Your ${kind} is at ${priceText(levelOf(held, kind))}`}</AppText>
          <Tap
            testID={`exit-remove-${kind}`}
            label={`Remove ${kind}`}
            touch="commit"
            disabled={isLocked}
            onPress={() => onRemove(kind)}
          >
            <AppText variant="chip" tone="rose">
              Remove
            </AppText>
          </Tap>
        </View>
      ))}
    </View>
  );
}
