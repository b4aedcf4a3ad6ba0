import type { ReactNode } from 'react';

import { styles } from '@/ui/chart/styles/ScaleSwitch.styles';
import { Tag } from '@/ui/shared/components/Tag';
import { Tap } from '@/ui/shared/components/Tap';

interface Props {
  isLog: boolean;
  onChange(isLog: boolean): void;
}

/** Sits in the corner between the two axes. */
export function ScaleSwitch({ isLog, onChange }: Props): ReactNode {
  return (
    <Tap
      testID="chart-log"
      role="switch"
      label="Log scale"
      aria-checked={isLog}
      onPress={() => onChange(!isLog)}
      style={styles.corner}
    >
      <Tag text="LOG" tone={isLog ? 'mint' : 'muted'} fill={isLog ? 'teal' : 'hairline'} />
    </Tap>
  );
}
