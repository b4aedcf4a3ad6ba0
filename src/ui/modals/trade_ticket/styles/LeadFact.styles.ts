import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  value: { marginLeft: 'auto', maxWidth: '100%', textAlign: 'right' },
});
