import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({ meaning: { alignItems: 'flex-start', gap: gaps.xs } });
