import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  notices: { gap: gaps.sm, paddingTop: gaps.md },
  heading: { marginTop: gaps.lg },
});
