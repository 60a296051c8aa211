import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme';
import type { ColorName } from '../../theme';
import { Row, Text } from '../ui';

/** A swift seen from below, on a 64 × 64 grid. */
export const SWIFT_PATH =
  'M32 9c2.2 1.4 3.4 4 3.7 7.6C48 16.5 58.5 26 62 43c-6.5-10.5-15-15.6-26-15.4-.2 4.6-.9 8.7-1.9 12.4L38 56l-6-9-6 9 3.9-16c-1-3.7-1.7-7.8-1.9-12.4C17 27.4 8.5 32.5 2 43c3.5-17 14-26.5 26.3-26.4C28.6 13 29.8 10.4 32 9z';

export function Logo({ color = 'accent' }: { color?: ColorName }): ReactNode {
  return (
    <Row gap="xs">
      <Svg width={30} height={30} viewBox="0 0 64 64">
        <Path d={SWIFT_PATH} fill={colors[color]} transform="rotate(40 32 32)" />
      </Svg>
      <Text variant="title" color={color}>
        Vencejo
      </Text>
    </Row>
  );
}
