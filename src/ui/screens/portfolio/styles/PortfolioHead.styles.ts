import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  facts: { gap: 12, paddingTop: 12, paddingHorizontal: gaps.gutter },
});
