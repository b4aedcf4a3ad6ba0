import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  replay: { marginTop: 12 },
});
