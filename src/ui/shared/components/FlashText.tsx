import { useState, type ReactNode } from 'react';

import { AppText, type AppTextProps } from '@/ui/shared/components/AppText';
import { keyframes, MovingText } from '@/ui/shared/components/Moving';
import { palette } from '@/ui/shared/styles/palette';

const fadeFrom = (color: string): object =>
  keyframes({ from: { color }, to: { color: palette.text } });
const FADES = { mint: fadeFrom(palette.mint), rose: fadeFrom(palette.rose) };

interface Props extends Omit<AppTextProps, 'tone'> {
  /** Only its direction of change matters. */
  level: number | null;
  fadeMs: number;
}

/** A figure that tints mint or rose as it rises or falls. Until then it is plain text. */
export function FlashText({ level, fadeMs, variant = 'price', ...rest }: Props): ReactNode {
  const [last, setLast] = useState<{ level: number | null; tint?: keyof typeof FADES }>({ level });
  if (level !== last.level) {
    const isChange = level !== null && last.level !== null;
    setLast({ level, tint: isChange ? (level > Number(last.level) ? 'mint' : 'rose') : undefined });
  }
  if (!last.tint) return <AppText {...rest} variant={variant} />;
  const motion = [FADES[last.tint], { animationDuration: `${fadeMs}ms` }];
  // A new key starts the fade again.
  return <MovingText key={level} {...rest} variant={variant} motion={motion} />;
}
