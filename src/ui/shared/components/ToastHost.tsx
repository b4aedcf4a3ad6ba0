import { useEffect, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSimulator } from '@/hooks/useSimulator';
import { AppText } from '@/ui/shared/components/AppText';
import { styles } from '@/ui/shared/components/styles/ToastHost.styles';

const SHOWN_MS = 5000;
const FADE_IN: CSSStyle<ViewStyle> = {
  animationName: { from: { opacity: 0 } },
  animationDuration: 150,
};

export function ToastHost(): ReactNode {
  const { toasts } = useSimulator();
  const { toast } = useStore(toasts.store);
  const { bottom } = useSafeAreaInsets();
  const isStill = useReducedMotion();
  useAnnouncement(toast ? [toast.title, toast.detail].join('. ') : undefined);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(toasts.dismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  if (!toast) return null;
  const tone = toast.isProblem ? 'warning' : 'text';
  return (
    <Animated.View
      testID="toast"
      role="alert"
      style={[
        styles.toast,
        toast.isProblem && styles.problem,
        { marginBottom: bottom },
        !isStill && FADE_IN,
      ]}
    >
      <AppText variant="chip" tone={tone}>
        {toast.title}
      </AppText>
      {toast.detail !== undefined && (
        <AppText variant="caption" tone={tone}>
          {toast.detail}
        </AppText>
      )}
    </Animated.View>
  );
}
