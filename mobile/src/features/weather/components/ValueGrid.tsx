import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import type { Tone } from '../../../theme';
import type { LabelledValue } from '../snapshotText';

const COLUMN_COUNT = 3;

/** Wraps into fewer columns when large text needs the width. */
export function ValueGrid({ items }: { items: (LabelledValue & { tone?: Tone })[] }): ReactNode {
  return (
    <View style={styles.grid}>
      {items.map(({ label, value, tone }, index) => (
        <Stack key={label} accessible style={(index + 1) % COLUMN_COUNT > 0 && styles.innerCell}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="subheading" tone={tone}>
            {value}
          </Text>
        </Stack>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.md },
  innerCell: { minWidth: '30%' },
});
