import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BlankPanel } from '@/ui/shared/components/BlankPanel';

/** An empty list whose way forward is Discover. */
export function DiscoverPrompt(words: { title: string; detail: string }): ReactNode {
  const navigation = useNavigation();
  const onPress = (): void => navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true });
  return <BlankPanel {...words} action={{ label: 'Go to Discover', onPress }} />;
}
