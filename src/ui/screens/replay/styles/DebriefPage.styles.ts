import { StyleSheet } from 'react-native';

import { gaps } from '@/ui/shared/styles/gaps';

export const styles = StyleSheet.create({ chart: { height: 260, marginTop: gaps.md } });
