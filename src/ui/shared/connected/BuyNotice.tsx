import type { ReactNode } from 'react';

import { useIsPaused } from '@/hooks/useHolding';
import { PauseNotice } from '@/ui/shared/connected/PauseNotice';
import { QuoteNotice, type QuoteNoticeProps } from '@/ui/shared/connected/QuoteNotice';

/** Why a buy is blocked, or about to be. */
export function BuyNotice(props: QuoteNoticeProps): ReactNode {
  return useIsPaused() ? <PauseNotice /> : <QuoteNotice {...props} />;
}
