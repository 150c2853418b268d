import { StyleSheet } from 'react-native';
import { layout, space } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  page: { ...layout.page, paddingTop: space.md },
  header: { gap: space.sm, marginBottom: -space.sm },
});
