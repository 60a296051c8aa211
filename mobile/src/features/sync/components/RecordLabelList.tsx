import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Stack, Text } from '../../../components/ui';
import { ENTITY_ICONS } from '../appearances';
import type { RecordLabel } from '../describeRecord';

const MAX_ROW_COUNT = 12;

export function RecordLabelList({
  title,
  records,
}: {
  title: string;
  records: RecordLabel[];
}): ReactNode {
  const { t } = useTranslation();
  const hiddenCount = records.length - MAX_ROW_COUNT;
  return (
    <Stack gap="sm">
      <Text variant="captionStrong" color="textSecondary" role="heading">
        {title}
      </Text>
      {records.slice(0, MAX_ROW_COUNT).map(record => (
        <Row key={record.id} gap="md">
          <Icon icon={ENTITY_ICONS[record.entity]} size={18} />
          <Stack fill>
            <Text>{record.title}</Text>
            <Text variant="caption" color="textSecondary">
              {record.subtitle}
            </Text>
          </Stack>
        </Row>
      ))}
      {hiddenCount > 0 && (
        <Text color="textSecondary">{t('sync.moreRecords', { count: hiddenCount })}</Text>
      )}
    </Stack>
  );
}
