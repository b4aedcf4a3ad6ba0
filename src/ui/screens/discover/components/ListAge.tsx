import type { ReactNode } from 'react';

import { useTicking } from '@/hooks/useLive';
import { ageText } from '@/lib/text/time';
import { styles } from '@/ui/screens/discover/styles/ListBar.styles';
import { AppText } from '@/ui/shared/components/AppText';

/** Rows hold still while they are read, so this says how old their prices are. */
export function ListAge({ fetchedAtMs }: { fetchedAtMs: number }): ReactNode {
  const age = useTicking((nowMs) => ageText(nowMs - fetchedAtMs));
  return (
    <AppText variant="detail" tone="muted" style={styles.age}>
      {`Updated ${age}\u00a0ago`}
    </AppText>
  );
}
