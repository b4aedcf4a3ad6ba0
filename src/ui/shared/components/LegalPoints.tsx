import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DISCLAIMER, MODEL_LIMITS } from '@/constants/legal';
import { AppText } from '@/ui/shared/components/AppText';
import { Icon, type IconName } from '@/ui/shared/components/Icon';
import { SectionHeading } from '@/ui/shared/components/SectionHeading';
import { styles } from '@/ui/shared/components/styles/LegalPoints.styles';
import { layout } from '@/ui/shared/styles/layout';

const SECTIONS: Record<string, [IconName, string][]> = {
  Disclaimer: [
    ['beaker', DISCLAIMER.virtual],
    ['circle-slash', DISCLAIMER.noWallet],
    ['mortar-board', DISCLAIMER.notAdvice],
    ['lock', DISCLAIMER.onDevice],
  ],
  'Model limits': [
    ['law', MODEL_LIMITS.costs],
    ['eye-closed', MODEL_LIMITS.omissions],
    ['alert', MODEL_LIMITS.data],
  ],
};

export function LegalPoints(): ReactNode {
  return Object.entries(SECTIONS).map(([title, points]) => (
    <View key={title} style={styles.section}>
      <SectionHeading text={title} />
      {points.map(([icon, text]) => (
        <View key={icon} style={styles.point}>
          <View style={styles.icon}>
            <Icon name={icon} size={16} tone="mint" />
          </View>
          <AppText variant="prose" style={layout.fill}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  ));
}
