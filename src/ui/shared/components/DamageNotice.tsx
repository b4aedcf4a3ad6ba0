import type { ReactNode } from 'react';

import { countText } from '@/lib/money/display';
import { PAGE_SIZE } from '@/lib/storage/format';
import { Notice } from '@/ui/shared/components/Notice';

export function DamageNotice({ pages }: { pages: number }): ReactNode {
  if (pages === 0) return null;
  return (
    <Notice
      kind="problem"
      title={`${countText(pages, 'page')} of history could not be read`}
      detail={`Up to ${countText(pages * PAGE_SIZE, 'trade')} are left out. Your cash and positions are not affected.`}
    />
  );
}
