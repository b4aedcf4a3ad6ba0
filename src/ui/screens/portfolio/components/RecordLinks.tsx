import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { styles } from '@/ui/screens/portfolio/styles/RecordLinks.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { Deferred } from '@/ui/shared/components/Deferred';
import { Icon } from '@/ui/shared/components/Icon';
import { Tap } from '@/ui/shared/components/Tap';

const LINKS = [
  { route: 'Review', label: 'Review', icon: 'graph', testID: 'portfolio-review' },
  { route: 'History', label: 'History', icon: 'history', testID: 'portfolio-history' },
  { route: 'Summary', label: 'Process Summary', icon: 'checklist', testID: 'portfolio-summary' },
] as const;

/** Pinned under the positions, so that it stays in reach however many there are. */
export function RecordLinks(): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      <Deferred>
        {LINKS.map(({ route, icon, ...rest }) => (
          <Tap key={route} {...rest} onPress={() => navigation.navigate(route)} style={styles.link}>
            <Icon name={icon} size={14} tone="mint" />
            <AppText variant="chip" maxFontSizeMultiplier={1.6}>
              {route}
            </AppText>
          </Tap>
        ))}
      </Deferred>
    </View>
  );
}
