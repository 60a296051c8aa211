import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors, SWIFT_PATH } from '../../theme';
import type { ColorName } from '../../theme';
import { Row, Text } from '../ui';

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
