import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
