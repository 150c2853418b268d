import { StyleSheet } from 'react-native';
import { palette, space } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  search: { paddingHorizontal: space.lg, paddingTop: space.md },
  list: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
