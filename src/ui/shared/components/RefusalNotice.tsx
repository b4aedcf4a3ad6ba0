import type { ReactNode } from 'react';

import { refusalWords, type Refusal } from '@/lib/trading/refusals';
import { Notice } from '@/ui/shared/components/Notice';

export function RefusalNotice({ refusal }: { refusal: Refusal }): ReactNode {
  const { title, detail } = refusalWords(refusal);
  return <Notice kind="problem" title={title} detail={detail} />;
}
