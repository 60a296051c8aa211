import { StyleSheet } from 'react-native';
import { colors, floatingShadow } from '../../../theme';

/** Controls over the map stop growing here, so that large text leaves some map. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

export const floatingStyles = StyleSheet.create({
  surface: { backgroundColor: colors.surface, ...floatingShadow },
  /** For containers over the map, whose empty parts must not take its touches. */
  passThrough: { pointerEvents: 'box-none' },
});
