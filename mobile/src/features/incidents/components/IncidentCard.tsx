import type { Incident, IncidentSeverity } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Row, Stack, Text, TONE_ICONS } from '../../../components/ui';
import { useFormatter } from '../../../i18n';
import type { Tone } from '../../../theme';

const SEVERITY_TONES: Record<IncidentSeverity, Tone> = {
  low: 'neutral',
  medium: 'warning',
  high: 'danger',
  critical: 'danger',
};
const PREVIEW_LINE_COUNT = 2;

interface IncidentCardProps {
  incident: Incident;
  /** Makes the card a preview, with its description cut short. */
  onPress?(): void;
}

export function IncidentCard({ incident, onPress }: IncidentCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { type, severity, date, description, flightIds } = incident;
  const tone = SEVERITY_TONES[severity];
  const details = [
    formatter.formatDate(date),
    flightIds.length > 0 && t('logbook.flightCount', { count: flightIds.length }),
  ];
  return (
    <Card testID="incident-card" onPress={onPress}>
      <Stack>
        <Row wrap justify="space-between">
          <Text variant="subheading">{t(`incidents.types.${type}`)}</Text>
          <Badge
            tone={tone}
            icon={TONE_ICONS[tone]}
            label={t('incidents.severityBadge', {
              severity: t(`incidents.severities.${severity}`),
            })}
          />
        </Row>
        <Text color="textSecondary">{details.filter(Boolean).join(' · ')}</Text>
      </Stack>
      <Text numberOfLines={onPress && PREVIEW_LINE_COUNT}>{description}</Text>
    </Card>
  );
}
