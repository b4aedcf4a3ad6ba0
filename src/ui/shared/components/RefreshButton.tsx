import type { ReactNode } from 'react';

import type { Task } from '@/hooks/useTask';
import { IconButton } from '@/ui/shared/components/IconButton';
import { styles } from '@/ui/shared/components/styles/RefreshButton.styles';

/** Does what pulling does, for a mouse, a keyboard or a screen reader. */
export function RefreshButton({ task }: { task: Task<unknown> }): ReactNode {
  return (
    <IconButton
      icon="sync"
      size={18}
      tone="muted"
      label="Refresh"
      onPress={task.run}
      style={styles.button}
    />
  );
}
