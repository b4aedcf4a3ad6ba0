import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/ui/shared/components/AppText';
import { Scroller } from '@/ui/shared/components/Scroller';
import { styles } from '@/ui/shared/components/styles/FullPage.styles';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

/** A page that stands alone, outside the navigator: first launch, recovery and errors. */
export function FullPage({ title, footer, children }: Props): ReactNode {
  return (
    <SafeAreaView style={layout.fill}>
      <Scroller contentContainerStyle={styles.content}>
        <AppText role="heading" variant="welcome" maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        {children}
      </Scroller>
      <View style={[layout.footer, styles.footer]}>{footer}</View>
    </SafeAreaView>
  );
}
