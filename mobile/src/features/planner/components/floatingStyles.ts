import { StyleSheet } from 'react-native';
import { colors, floatingShadow } from '../../../theme';

export const floatingStyles = StyleSheet.create({
  surface: { backgroundColor: colors.surface, ...floatingShadow },
  /** For containers over the map, whose empty parts must not take its touches. */
  passThrough: { pointerEvents: 'box-none' },
});
