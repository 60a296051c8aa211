import type { TeamTask } from '@vencejo/core';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Row, Stack, Touchable } from '../../../components/ui';
import { useRootNavigation, useToday } from '../../../hooks';
import { useFormatter } from '../../../i18n';
import { useRecord } from '../../../store';
import { sizes, spacing } from '../../../theme';

function DueBadge({ dueDate }: { dueDate: string }): ReactNode {
  const { t } = useTranslation();
  const date = useFormatter().formatInstant(dueDate, 'D MMM');
  const isOverdue = dueDate < useToday();
  return isOverdue ? (
    <Badge tone="danger" icon={CircleAlert} label={t('team.tasks.overdue', { date })} />
  ) : (
    <Badge icon={Calendar} label={t('team.tasks.due', { date })} />
  );
}

/** Opens the flight if the user can read it. */
function FlightBadge({ flightId, title }: { flightId: string | null; title: string }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useRootNavigation();
  const flight = useRecord('flight', flightId);
  if (!flight)
    return (
      <Stack style={styles.flight}>
        <Badge icon={MapPin} label={title} />
      </Stack>
    );
  return (
    <Touchable
      aria-label={t('team.tasks.openFlight', { title: flight.title })}
      onPress={() => navigate('FlightDetails', { flightId: flight.id })}
      style={styles.flight}
    >
      <Badge tone="accent" icon={MapPin} label={flight.title} />
    </Touchable>
  );
}

export function TaskDetails({ task }: { task: TeamTask }): ReactNode {
  const { status, dueDate, flightId, flightTitle } = task;
  if (status === 'done' || (!dueDate && !flightTitle)) return null;
  return (
    <Row wrap rowGap={0} style={styles.details}>
      {dueDate && <DueBadge dueDate={dueDate} />}
      {flightTitle && <FlightBadge flightId={flightId} title={flightTitle} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligned with the task's title, and overlapping the bottom padding of its row.
  details: {
    marginLeft: spacing.xl + spacing.md,
    marginTop: -spacing.md,
    minHeight: sizes.touchTarget,
    alignContent: 'center',
  },
  flight: { flexShrink: 1, paddingVertical: spacing.sm },
});
