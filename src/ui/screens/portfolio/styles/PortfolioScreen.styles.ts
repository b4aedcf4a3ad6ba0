import { StyleSheet } from 'react-native';

import { MIN_TOUCH } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({
  replay: { marginTop: 12, minHeight: MIN_TOUCH },
});
