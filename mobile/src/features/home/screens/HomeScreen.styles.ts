import { StyleSheet } from 'react-native';
import { floatingShadow, radii, spacing } from '../../../theme';

const CARD_OVERLAP = 24;

export const styles = StyleSheet.create({
  // The negative margin cancels the screen's padding and gap.
  hero: {
    margin: -spacing.lg,
    minHeight: 180,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    paddingBottom: spacing.xl + CARD_OVERLAP,
  },
  actionCard: {
    marginTop: -CARD_OVERLAP,
    borderRadius: radii.leadCard,
    gap: spacing.lg,
    ...floatingShadow,
  },
  quickAction: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
