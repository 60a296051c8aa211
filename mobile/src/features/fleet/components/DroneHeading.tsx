import Archive from 'lucide-react-native/icons/archive';
import DroneIcon from 'lucide-react-native/icons/drone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconCircle, Row, Stack, Text } from '../../../components/ui';
import type { DroneSummary } from '../hooks/useDroneSummaries';
import { isDue } from '../hooks/useMaintenanceSchedule';
import { DueStateBadge } from './DueStateBadge';

/** The drone's name and serial, with a badge for each state that needs attention. */
export function DroneHeading({ drone }: { drone: DroneSummary }): ReactNode {
  const { t } = useTranslation();
  const isRetired = drone.status === 'retired';
  const isUninsured = drone.isInsuranceExpired && !isRetired;
  const isShared = drone.teamId !== null;
  const dueState = drone.schedule.find(isDue)?.dueState;
  return (
    <Stack gap="md">
      <Row gap="md">
        <IconCircle icon={DroneIcon} size={48} tone={isRetired ? 'neutral' : 'accent'} />
        <Stack fill gap="xs">
          <Text variant="subheading">{drone.name}</Text>
          <Text variant="caption" color="textSecondary">
            {drone.serial}
          </Text>
        </Stack>
      </Row>
      {(dueState || isUninsured || isRetired || isShared) && (
        <Row wrap gap="xs">
          {dueState && <DueStateBadge dueState={dueState} label={t(`fleet.drone.${dueState}`)} />}
          {isUninsured && (
            <Badge tone="danger" icon={ShieldAlert} label={t('fleet.drone.insuranceExpired')} />
          )}
          {isRetired && <Badge icon={Archive} label={t('fleet.drone.retired')} />}
          {isShared && <Badge tone="accent" icon={Users} label={t('fleet.drone.shared')} />}
        </Row>
      )}
    </Stack>
  );
}
