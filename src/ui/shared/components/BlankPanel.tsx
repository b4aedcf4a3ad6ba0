import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/ui/shared/components/AppText';
import { Button } from '@/ui/shared/components/Button';
import { styles } from '@/ui/shared/components/styles/BlankPanel.styles';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  title: string;
  detail: string;
  action?: { label: string; onPress(): void };
}

/** Stands where rows would, and says what to do next. */
export function BlankPanel({ title, detail, action }: Props): ReactNode {
  return (
    <View style={styles.panel}>
      <AppText variant="lead" style={layout.centred}>
        {title}
      </AppText>
      <AppText tone="muted" style={layout.centred}>
        {detail}
      </AppText>
      {action && <Button kind="outlined" style={styles.action} {...action} />}
    </View>
  );
}
