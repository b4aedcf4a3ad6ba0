import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBrowserBack } from '@/hooks/useBrowserBack';
import type { TabRoutes } from '@/ui/navigation/routes';
import { styles } from '@/ui/navigation/styles/TabStrip.styles';
import { AppText } from '@/ui/shared/components/AppText';
import { Icon, type IconName } from '@/ui/shared/components/Icon';
import { SlidingLine } from '@/ui/shared/components/SlidingLine';
import { Tap } from '@/ui/shared/components/Tap';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Discover: 'telescope',
  Search: 'search',
  Portfolio: 'briefcase',
  Watchlist: 'star',
  Settings: 'gear',
};

export function TabStrip({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  useBrowserBack(() => navigation.navigate('Discover'), state.index > 0);
  function choose(target: string, name: string): void {
    // A list that is already showing hears this, and scrolls to its top.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }
  return (
    <View role="tablist" style={[styles.strip, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const tone = index === state.index ? 'mint' : 'muted';
        return (
          <Tap
            key={key}
            testID={`tab-${name.toLowerCase()}`}
            role="tab"
            touch="act"
            label={name}
            aria-selected={index === state.index}
            onPress={() => choose(key, name)}
            style={styles.tab}
          >
            <Icon name={ICONS[name as keyof TabRoutes]} tone={tone} />
            <AppText variant="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {name}
            </AppText>
          </Tap>
        );
      })}
      <SlidingLine
        index={state.index}
        count={state.routes.length}
        durationMs={150}
        edge="top"
        lineStyle={styles.line}
      />
    </View>
  );
}
