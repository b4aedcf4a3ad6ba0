import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  block: { alignItems: 'flex-end' },
  figure: { textAlign: 'right' },
});
