import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ button: { marginRight: -12, marginLeft: -4 } });
