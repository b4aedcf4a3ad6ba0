import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/ui/shared/components/AppText';
import { IconButton } from '@/ui/shared/components/IconButton';
import { styles } from '@/ui/shared/components/styles/Page.styles';
import { layout } from '@/ui/shared/styles/layout';

interface Props {
  title: string;
  subtitle?: ReactNode;
  /** True above the tabs: adds the back chevron, and keeps clear of the home bar. */
  isPushed?: boolean;
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Page({ title, subtitle, isPushed = false, accessory, children }: Props): ReactNode {
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[layout.fill, { marginTop: top, marginBottom: isPushed ? bottom : 0 }]}>
        <View style={styles.header}>
          {isPushed && (
            <IconButton
              testID="nav-back"
              icon="chevron-left"
              size={26}
              label="Back"
              onPress={navigation.goBack}
              style={styles.back}
            />
          )}
          <View style={layout.fill}>
            <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.25}>
              {title}
            </AppText>
            {subtitle}
          </View>
          {accessory}
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
