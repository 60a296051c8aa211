import Clock from 'lucide-react-native/icons/clock';
import Tag from 'lucide-react-native/icons/tag';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Icon, Row, Text } from '../../../components/ui';
import { useFormatter } from '../../../i18n';
import type { DroneSummary } from '../hooks/useDroneSummaries';
import { describeClassMark, formatMass } from '../labels';
import { DroneHeading } from './DroneHeading';

export function DroneCard({ drone, onPress }: { drone: DroneSummary; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const duration = formatter.formatDuration(drone.flownMinutes);
  const attributes = [
    { icon: Tag, label: describeClassMark(drone.classMark) },
    { icon: Weight, label: formatMass(drone.massGrams, formatter) },
    { icon: Clock, label: t('fleet.drone.flownTime', { duration }) },
  ];
  return (
    <Card onPress={onPress}>
      <DroneHeading drone={drone} />
      <Divider />
      <Row wrap gap="md">
        {attributes.map(({ icon, label }) => (
          <Row key={label} gap="xs">
            <Icon icon={icon} size={14} />
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}
