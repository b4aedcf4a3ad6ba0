import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  content: { padding: gaps.sheet, paddingTop: gaps.xl, gap: gaps.md },
  footer: { paddingHorizontal: gaps.sheet },
});
