import { StyleSheet } from 'react-native';

import { radii } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  tag: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: radii.badge },
});
