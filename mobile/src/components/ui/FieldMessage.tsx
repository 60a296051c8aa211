import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface FieldMessageProps {
  error?: string;
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactNode {
  if (!error)
    return hint ? (
      <Text variant="caption" color="textSecondary">
        {hint}
      </Text>
    ) : null;
  return (
    <Row role="alert" aria-live="polite" gap="xs" align="flex-start">
      <Icon icon={CircleAlert} size={16} color="danger" />
      <Text variant="caption" color="danger">
        {error}
      </Text>
    </Row>
  );
}
