import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeading } from '@/ui/shared/components/SectionHeading';
import { styles } from '@/ui/shared/components/styles/FactCard.styles';
import { layout } from '@/ui/shared/styles/layout';

export function FactCard({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View style={layout.close}>
      {title !== undefined && <SectionHeading text={title} />}
      <View style={styles.card}>{children}</View>
    </View>
  );
}
