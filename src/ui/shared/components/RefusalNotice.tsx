import type { ReactNode } from 'react';

import { refusalWords, type Refusal } from '@/lib/trading/refusals';
import { Notice } from '@/ui/shared/components/Notice';

interface Props {
  refusal: Refusal;
  /** Stands in for the refusal's own advice. */
  advice?: string;
}

export function RefusalNotice({ refusal, advice }: Props): ReactNode {
  const { title, detail } = refusalWords(refusal);
  return <Notice kind="problem" title={title} detail={advice ?? detail} />;
}
