import { StyleSheet } from 'react-native';
import { layout, palette, space } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  content: { flexGrow: 1, paddingHorizontal: 20, paddingTop: space.lg },
  main: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  brand: { alignItems: 'center', gap: space.sm, marginBottom: space.sm },
  smallPrint: { ...layout.row, flexWrap: 'wrap', rowGap: 0, justifyContent: 'center' },
  server: { ...layout.row, gap: space.xs },
});
