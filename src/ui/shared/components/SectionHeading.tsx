import type { ReactNode } from 'react';

import { AppText } from '@/ui/shared/components/AppText';

export function SectionHeading({ text }: { text: string }): ReactNode {
  return (
    <AppText role="heading" aria-level={2} variant="strong" tone="muted">
      {text}
    </AppText>
  );
}
