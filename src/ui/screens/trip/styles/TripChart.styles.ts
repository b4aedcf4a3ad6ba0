import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  chart: { height: 240 },
});
