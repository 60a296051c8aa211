import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import type { Tone } from '../../../theme';
import type { LabelledValue } from '../snapshotText';

/** Three columns, or fewer when large text needs the width. */
export function ValueGrid({ items }: { items: (LabelledValue & { tone?: Tone })[] }): ReactNode {
  return (
    <Row wrap gap="xs" align="flex-start" style={styles.grid}>
      {items.map(({ label, value, tone }) => (
        <Stack key={label} accessible style={styles.cell}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="subheading" tone={tone}>
            {value}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.md },
  cell: { minWidth: '32%' },
});
