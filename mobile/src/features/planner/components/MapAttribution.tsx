import { listAttributions } from '@vencejo/core';
import type { LayerStates } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/ui';
import { colors, radii, spacing } from '../../../theme';

export function MapAttribution({ layers }: { layers: LayerStates }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text
      variant="caption"
      tone="neutral"

      style={styles.attribution}
    >
      {[t('planner.map.attribution'), ...listAttributions(layers)].join(' · ')}
    </Text>
  );
}

const styles = StyleSheet.create({
  attribution: {
    fontSize: 10,
    lineHeight: 12,
    alignSelf: 'flex-start',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.surface,
    opacity: 0.85,
    pointerEvents: 'none',
  },
});
