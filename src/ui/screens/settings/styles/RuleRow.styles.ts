import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  input: { width: '36%', minHeight: 44, textAlign: 'right' },
  /** Lines up with the label of the box above. */
  nested: { paddingLeft: 36 },
});
