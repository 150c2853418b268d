import { StyleSheet } from 'react-native';
import { palette, radius } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  camera: { flex: 1, backgroundColor: palette.backdrop },
  sight: {
    position: 'absolute',
    top: '30%',
    left: '8%',
    right: '8%',
    height: 120,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: palette.onFill,
    pointerEvents: 'none',
  },
});
