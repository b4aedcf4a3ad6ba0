import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { GlideProps } from '@/ui/shared/components/Glide';

/** Plain CSS, which keeps Reanimated out of launch. index.html stops it under reduced motion. */
export function Glide({ left, durationMs, style, children }: GlideProps): ReactNode {
  const glide = { left, transitionProperty: 'left', transitionDuration: `${durationMs}ms` };
  return <View style={[style, glide]}>{children}</View>;
}
