import type { ReactNode } from 'react';

import type { Trade } from '@/types/records';
import { Tag } from '@/ui/shared/components/Tag';

/** Marks a sell that a stop or a target made. */
export function TriggerTag({ trigger }: Pick<Trade, 'trigger'>): ReactNode {
  return trigger !== 'manual' && <Tag text={trigger.toUpperCase()} fill="hairline" />;
}
