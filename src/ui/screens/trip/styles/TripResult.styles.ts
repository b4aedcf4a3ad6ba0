import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  result: { alignItems: 'center' },
});
