import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Toast } from '@/stores/toasts';
import { AppText } from '@/ui/shared/components/AppText';
import { styles } from '@/ui/shared/components/styles/ToastCard.styles';

const FADE_IN: CSSStyle<ViewStyle> = {
  animationName: { from: { opacity: 0 } },
  animationDuration: 150,
};

export function ToastCard({ title, detail, isProblem }: Toast): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const isStill = useReducedMotion();
  const tone = isProblem ? 'warning' : 'text';
  return (
    <Animated.View
      testID="toast"
      role="alert"
      style={[
        styles.toast,
        isProblem && styles.problem,
        { marginBottom: bottom },
        !isStill && FADE_IN,
      ]}
    >
      <AppText variant="chip" tone={tone}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" tone={tone}>
          {detail}
        </AppText>
      )}
    </Animated.View>
  );
}
