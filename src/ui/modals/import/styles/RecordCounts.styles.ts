import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({ columns: { flexDirection: 'row', gap: gaps.sm } });
