import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Badge } from './Badge';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface SectionProps extends Pick<ViewProps, 'children' | 'onLayout' | 'testID'> {
  title: string;
  count?: number;
  action?: ReactNode;
}

export function Section({ title, count, action, children, ...props }: SectionProps): ReactNode {
  return (
    <Stack gap="sm" {...props}>
      <Row>
        <Row fill>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {count ? <Badge label={String(count)} tone="accent" /> : null}
        </Row>
        {action}
      </Row>
      {children}
    </Stack>
  );
}
