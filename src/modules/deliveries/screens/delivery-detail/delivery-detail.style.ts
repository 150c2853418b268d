import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ contact: { flexGrow: 1, minWidth: '48%' } });
