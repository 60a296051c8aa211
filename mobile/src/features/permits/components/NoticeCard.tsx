import { getLastFilingDate, isPreFlightStatus, MADRID_TIME_ZONE } from '@vencejo/core';
import type { Flight, PermitApplication, PermitStatus } from '@vencejo/core';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hash from 'lucide-react-native/icons/hash';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Icon, Row, Stack, Text } from '../../../components/ui';
import { describeSiteTime, useFormatter } from '../../../i18n';
import type { Tone } from '../../../theme';
import { NoticeWarnings } from './NoticeWarnings';

const STATUS_APPEARANCES: Record<PermitStatus, { tone: Tone; icon: LucideIcon }> = {
  draft: { tone: 'neutral', icon: Pencil },
  ready: { tone: 'warning', icon: Signature },
  submitted: { tone: 'accent', icon: Send },
  granted: { tone: 'success', icon: CircleCheck },
  refused: { tone: 'danger', icon: Ban },
};

interface NoticeCardProps {
  flight: Flight;
  /** Adds the notice's status and reference. */
  permit?: PermitApplication;
  onPress?(): void;
}

export function NoticeCard({ flight, permit, onPress }: NoticeCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const time = describeSiteTime(flight, formatter);
  const filing = permit?.submittedAt && [
    permit.reference,
    formatter.formatDate(permit.submittedAt, MADRID_TIME_ZONE),
  ];
  return (
    <Card testID="notice-card" onPress={onPress}>
      {permit && (
        <Row>
          <Badge
            {...STATUS_APPEARANCES[permit.status]}
            label={t(`permits.statuses.${permit.status}`)}
          />
        </Row>
      )}
      <Stack>
        <Text variant="subheading">{flight.title}</Text>
        <Text color="textSecondary">
          {isPreFlightStatus(flight.status)
            ? time
            : `${time} · ${t(`common.flightStatus.${flight.status}`)}`}
        </Text>
      </Stack>
      <Row>
        <Icon icon={filing ? Hash : CalendarClock} size={18} color="accent" />
        <Text variant="bodyStrong">
          {filing
            ? filing.filter(Boolean).join(' · ')
            : t('permits.deadline', { date: formatter.formatDate(getLastFilingDate(flight)) })}
        </Text>
      </Row>
      <NoticeWarnings flight={flight} />
    </Card>
  );
}
