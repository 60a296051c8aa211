import { getDroneName } from '@vencejo/core';
import type { Drone, Flight } from '@vencejo/core';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, FieldMessage, IconButton, Row, SelectField, Stack } from '../../../components/ui';
import { useRootNavigation } from '../../../hooks';
import { useRecords } from '../../../store';

interface DroneFieldProps {
  flight: Flight;
  error?: string;
  onChange(drone: Drone): void;
}

export function DroneField({ flight, error, onChange }: DroneFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const drones = useRecords('drone').filter(
    drone => drone.status === 'active' || drone.id === flight.droneId,
  );
  const openWizard = (): void => navigation.navigate('DroneWizard', { flightId: flight.id });

  function selectDrone(droneId: string): void {
    const drone = drones.find(candidate => candidate.id === droneId);
    if (drone) onChange(drone);
  }

  if (drones.length === 0) {
    return (
      <Stack gap="xs">
        <Button variant="tinted" icon={Plus} label={t('flights.addDrone')} onPress={openWizard} />
        <FieldMessage error={error} />
      </Stack>
    );
  }
  return (
    <Row gap="xs" align="flex-start">
      <Stack fill>
        <SelectField
          label={t('flights.fields.drone')}
          options={drones.map(drone => ({
            value: drone.id,
            label: getDroneName(drone),
            description: drone.serial,
          }))}
          value={flight.droneId}
          error={error}
          onChange={selectDrone}
        />
      </Stack>
      <Stack style={styles.addButton}>
        <IconButton icon={Plus} color="accent" label={t('flights.addDrone')} onPress={openWizard} />
      </Stack>
    </Row>
  );
}

// Centres the button on the field's outline, which starts below the label.
const styles = StyleSheet.create({ addButton: { marginTop: 10 } });
