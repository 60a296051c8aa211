import { getFlownMinutes } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Drone from 'lucide-react-native/icons/drone';
import Timer from 'lucide-react-native/icons/timer';
import UserRound from 'lucide-react-native/icons/user-round';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Icon, Row, SplitRow, Text } from '../../../components/ui';
import { describeSiteTime, useFormatter } from '../../../i18n';
import { useUser } from '../../../store';
import { FlightStatusBadge } from './FlightStatusBadge';

function Metric({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  return (
    <Row gap="xs" style={{ maxWidth: '100%' }}>
      <Icon icon={icon} size={16} />
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {text}
      </Text>
    </Row>
  );
}

export function FlightCard({
  flight,
  onPress,
  children,
}: PropsWithChildren<{ flight: Flight; onPress(): void }>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOtherPilot = useUser().id !== flight.pilotId && flight.pilotName !== '';
  const durationMin = flight.status === 'completed' ? getFlownMinutes(flight) : flight.durationMin;
  return (
    <Card testID="flight-card" onPress={onPress}>
      <SplitRow align="flex-start" trailing={<FlightStatusBadge status={flight.status} />}>
        <Text variant="subheading" numberOfLines={2}>
          {flight.title}
        </Text>
        <Text color="textSecondary">{describeSiteTime(flight, formatter)}</Text>
      </SplitRow>
      {children}
      <Divider />
      <Row wrap gap="md">
        <Metric icon={Drone} text={flight.droneName || t('flights.noDrone')} />
        <Metric icon={Timer} text={formatter.formatDuration(durationMin)} />
        <Metric icon={ArrowUpToLine} text={formatter.formatHeight(flight.maxHeightM)} />
        {isOtherPilot && <Metric icon={UserRound} text={flight.pilotName} />}
      </Row>
    </Card>
  );
}
