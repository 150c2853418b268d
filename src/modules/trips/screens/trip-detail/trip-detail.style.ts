import { StyleSheet } from 'react-native';
import { space } from '../../../../shared/theme';

export const styles = StyleSheet.create({ header: { gap: space.md, marginBottom: -space.xs } });
