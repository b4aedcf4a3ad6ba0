import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  label: { flex: 3, minWidth: 0 },
  figure: { flex: 4, minWidth: 0, textAlign: 'right' },
});
