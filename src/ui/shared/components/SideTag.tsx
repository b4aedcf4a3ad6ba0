import type { ReactNode } from 'react';

import type { Side } from '@/types/records';
import { Tag } from '@/ui/shared/components/Tag';
import { SIDE_TONES } from '@/ui/shared/styles/palette';

export function SideTag({ side }: { side: Side }): ReactNode {
  return <Tag text={side.toUpperCase()} tone="page" fill={SIDE_TONES[side]} />;
}
