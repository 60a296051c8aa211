import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  hero: { height: 180, padding: spacing.lg, borderRadius: radii.sheet },
});
