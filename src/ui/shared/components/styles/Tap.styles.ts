import { StyleSheet } from 'react-native';

import { MIN_TOUCH } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  area: { minHeight: MIN_TOUCH, minWidth: MIN_TOUCH, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
