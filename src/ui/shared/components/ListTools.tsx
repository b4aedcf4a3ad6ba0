import type { ReactNode } from 'react';

import type { Task } from '@/hooks/useTask';
import { IconButton } from '@/ui/shared/components/IconButton';
import { SourceTag } from '@/ui/shared/connected/SourceTag';
import { styles } from '@/ui/shared/components/styles/ListTools.styles';

/** Over a list of prices. Refresh does what pulling does, for a mouse, keyboard or screen reader. */
export function ListTools({ refresh }: { refresh: Task<unknown> }): ReactNode {
  return (
    <>
      <SourceTag />
      <IconButton
        icon="sync"
        size={18}
        tone={refresh.isRunning ? 'mint' : 'muted'}
        label="Refresh"
        aria-busy={refresh.isRunning}
        onPress={refresh.run}
        style={styles.refresh}
      />
    </>
  );
}
