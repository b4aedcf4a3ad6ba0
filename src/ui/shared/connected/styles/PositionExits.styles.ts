import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({ words: { flex: 1, paddingVertical: gaps.sm } });
