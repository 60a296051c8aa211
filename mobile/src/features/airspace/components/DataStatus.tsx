import { listAttributions } from '@vencejo/core';
import type { LayerStates } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GuidanceNotice } from '../../../components/common';
import { Stack, Text } from '../../../components/ui';
import { useFormatter } from '../../../i18n';

interface DataTimestampProps {
  updatedAt: string | null;
  isStale: boolean;
}

export function DataTimestamp({ updatedAt, isStale }: DataTimestampProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!updatedAt) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {isStale && (
        <>
          <Text variant="captionStrong" tone="warning">
            {t('common.stale')}
          </Text>
          {' · '}
        </>
      )}
      {t('airspace.dataFrom', { date: formatter.formatDateTime(updatedAt) })}
    </Text>
  );
}

/** The attributions that the server sent, and the guidance notice. */
export function SourceNotice({ layers }: { layers: LayerStates }): ReactNode {
  return (
    <Stack gap="sm">
      {listAttributions(layers).map(attribution => (
        <Text key={attribution} variant="caption" color="textSecondary">
          {attribution}
        </Text>
      ))}
      <GuidanceNotice />
    </Stack>
  );
}
