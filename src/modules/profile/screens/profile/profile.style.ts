import { StyleSheet } from 'react-native';
import { layout, radius, space, tones } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  avatar: {
    ...layout.centred,
    width: 56,
    height: 56,
    borderRadius: radius.round,
    backgroundColor: tones.action.solid,
  },
  signOut: { marginTop: space.sm },
});
