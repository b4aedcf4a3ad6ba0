import { useState, type ReactNode } from 'react';

import { AppText, type AppTextProps } from '@/ui/shared/components/AppText';
import { TintedText, type Tint } from '@/ui/shared/components/TintedText';

interface Props extends Omit<AppTextProps, 'tone'> {
  /** Only its direction of change matters. */
  level: number | null;
  fadeMs: number;
}

/** A figure that tints mint or rose as it rises or falls. Until then it is plain text. */
export function FlashText({ level, fadeMs, variant = 'price', ...rest }: Props): ReactNode {
  const [last, setLast] = useState<{ level: number | null; tint?: Tint }>({ level });
  if (level !== last.level) {
    const isChange = level !== null && last.level !== null;
    setLast({ level, tint: isChange ? (level > Number(last.level) ? 'mint' : 'rose') : undefined });
  }
  if (!last.tint) return <AppText {...rest} variant={variant} />;
  // A new key starts the fade again.
  return <TintedText key={level} {...rest} variant={variant} tint={last.tint} fadeMs={fadeMs} />;
}
