import type { ReactNode } from 'react';

import { SEARCH_LENGTH } from '@/constants/limits';
import { BlankPanel } from '@/ui/shared/components/BlankPanel';

export function SearchHint(): ReactNode {
  return (
    <BlankPanel
      title="Search all chains"
      detail={`Type ${SEARCH_LENGTH.min} or more characters, or paste an address or a link.`}
    />
  );
}
