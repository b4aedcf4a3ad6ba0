import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ExitKind } from '@/lib/exits/levels';
import { EXIT_KINDS, levelOf } from '@/lib/forms/exitsForm';
import type { ExitLevels } from '@/types/records';
import { AppText } from '@/ui/shared/components/AppText';
import { Tap } from '@/ui/shared/components/Tap';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  held: ExitLevels;
  isLocked: boolean;
  onRemove(kind: ExitKind): void;
}

/** Removing a level needs no quote and no tick. */
export function RemoveButtons({ held, isLocked, onRemove }: Props): ReactNode {
  return (
    <View style={layout.spread}>
      {EXIT_KINDS.filter((kind) => levelOf(held, kind)).map((kind) => (
        <Tap
          key={kind}
          testID={`exit-remove-${kind}`}
          label={`Remove ${kind}`}
          touch="commit"
          disabled={isLocked}
          onPress={() => onRemove(kind)}
        >
          <AppText variant="chip" tone="rose">{`Remove ${kind}`}</AppText>
        </Tap>
      ))}
    </View>
  );
}
