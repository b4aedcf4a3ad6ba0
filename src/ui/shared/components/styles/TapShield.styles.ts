import { StyleSheet } from 'react-native';

import { GUARD_REACH } from '@/ui/shared/components/tapGuard';

export const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: 2 * GUARD_REACH,
    height: 2 * GUARD_REACH,
    margin: -GUARD_REACH,
    userSelect: 'none',
  },
});
