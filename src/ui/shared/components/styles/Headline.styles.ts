import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  headline: { alignItems: 'center' },
  detail: { maxWidth: '100%', textAlign: 'center' },
});
