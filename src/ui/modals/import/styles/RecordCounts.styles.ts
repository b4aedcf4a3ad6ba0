import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  label: { flex: 3 },
  figure: { flex: 4, textAlign: 'right' },
});
