import { StyleSheet } from 'react-native';

import { radii } from '@/ui/shared/styles/gaps';
import { palette } from '@/ui/shared/styles/palette';

export const styles = StyleSheet.create({
  side: {
    flex: 1,
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: palette.hairline,
  },
  buy: { backgroundColor: palette.mint },
  sell: { backgroundColor: palette.rose },
});
