import type { ReactNode } from 'react';

import { useSimulator } from '@/hooks/useSimulator';
import { Tag } from '@/ui/shared/components/Tag';

/** Says where the prices on a screen come from. */
export function SourceTag(): ReactNode {
  return <Tag text={useSimulator().source.label} tone="muted" fill="hairline" />;
}
