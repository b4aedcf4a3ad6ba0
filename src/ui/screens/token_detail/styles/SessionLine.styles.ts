import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  block: { width: 48, alignItems: 'center' },
  line: { alignSelf: 'stretch', height: 18 },
});
