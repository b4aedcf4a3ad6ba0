import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAfterFrame } from '@/hooks/useAfterFrame';
import type { Toast } from '@/stores/toasts';
import { AppText } from '@/ui/shared/components/AppText';
import { keyframes, MovingView } from '@/ui/shared/components/Moving';
import { styles } from '@/ui/shared/components/styles/ToastCard.styles';
import { Tap } from '@/ui/shared/components/Tap';
import { openLayers } from '@/ui/shared/components/openLayers';

const FADE_IN = [keyframes({ from: { opacity: 0 } }), { animationDuration: '150ms' }];

export function ToastCard({ title, detail, isProblem, action }: Toast): ReactNode {
  const { top } = useSafeAreaInsets();
  const hasChevron = useAfterFrame(useStore(openLayers, (count) => count > 0));
  const tone = isProblem ? 'warning' : 'text';
  return (
    <MovingView
      motion={FADE_IN}
      testID="toast"
      role="alert"
      style={[
        styles.toast,
        hasChevron && styles.besideChevron,
        isProblem && styles.problem,
        { marginTop: top },
      ]}
    >
      <View style={styles.words}>
        <AppText variant="chip" tone={tone}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" tone={tone}>
            {detail}
          </AppText>
        )}
      </View>
      {action && (
        <Tap testID="toast-action" {...action}>
          <AppText variant="chip" tone="mint">
            {action.label}
          </AppText>
        </Tap>
      )}
    </MovingView>
  );
}
