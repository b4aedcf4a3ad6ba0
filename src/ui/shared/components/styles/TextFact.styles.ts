import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  fact: { paddingVertical: 6 },
  text: { marginTop: 2, writingDirection: 'auto' },
});
