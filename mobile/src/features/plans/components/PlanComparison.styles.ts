import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  table: { gap: 0, padding: spacing.sm, paddingLeft: spacing.lg },
  row: { flexDirection: 'row' },
  dividedRow: { borderTopWidth: 1, borderColor: colors.divider },
  labelColumn: { width: '28%', justifyContent: 'center', paddingVertical: spacing.sm },
  planColumn: {
    width: '24%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
  heading: {
    gap: 2,
    justifyContent: 'flex-start',
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
  },
  headingMark: { minHeight: spacing.xl, justifyContent: 'center' },
  lastCell: { borderBottomLeftRadius: radii.control, borderBottomRightRadius: radii.control },
  selected: { backgroundColor: colors.accentTint },
});
