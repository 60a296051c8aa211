import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from '../ui';

/** Required on every restriction, weather and assistant view. `compact` fits one line. */
export function GuidanceNotice({ compact }: { compact?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <Icon icon={Info} size={16} />
      <Text variant="caption" color="textSecondary">
        {t(compact ? 'common.shortGuidance' : 'common.guidance')}
      </Text>
    </Row>
  );
}
