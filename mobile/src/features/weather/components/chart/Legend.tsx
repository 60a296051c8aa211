import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Row, Stack, Text } from '../../../../components/ui';
import { spacing } from '../../../../theme';
import type { MarkStyle } from './marks';

interface LegendItem {
  label: string;
  /** A style with a fill is drawn as a square, and any other as a line. */
  style: MarkStyle;
  /** The series' value in the selected hour. */
  value?: string;
}

export function Legend({ items }: { items: LegendItem[] }): ReactNode {
  return (
    <View style={styles.legend}>
      {items.map(({ label, style, value }) => (
        <Stack key={label} accessible>
          <Row gap="xs">
            <Svg width={12} height={12}>
              {style.fill ? (
                <Rect x={1} y={1} width={10} height={10} rx={2} {...style} />
              ) : (
                <Line x1={0} x2={12} y1={6} y2={6} {...style} />
              )}
            </Svg>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </Row>
          {value ? <Text variant="bodyStrong">{value}</Text> : null}
        </Stack>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
});
