import { StyleSheet } from 'react-native';
import { space } from '../../../../shared/theme';

export const styles = StyleSheet.create({ contacts: { flexDirection: 'row', gap: space.sm } });
