import { StyleSheet } from 'react-native';
import { space } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  list: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
