import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ key: { flexDirection: 'row', alignItems: 'center' } });
