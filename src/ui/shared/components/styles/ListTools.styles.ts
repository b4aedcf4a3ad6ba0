import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ refresh: { marginRight: -12, marginLeft: -4 } });
