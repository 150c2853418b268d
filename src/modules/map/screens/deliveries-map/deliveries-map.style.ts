import { StyleSheet } from 'react-native';
import { palette, space } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  notices: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  // Clear of the credit line below, and in reach of a thumb.
  buttons: {
    position: 'absolute',
    right: 10,
    bottom: 32,
    borderRadius: 10,
    backgroundColor: palette.card,
    boxShadow: `0 1px 4px ${palette.backdrop}59`,
  },
  divider: { height: 1, backgroundColor: palette.fieldBorder },
});
