import { FLIGHT_CATEGORIES, getDroneName } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChipGroup,
  DateTimeField,
  FieldMessage,
  NumberField,
  Row,
  SelectField,
  Stack,
  TextField,
} from '../../../components/ui';
import type { FlightPlan } from '../hooks/useFlightPlan';
import { DroneField } from './DroneField';
import { HeightField } from './HeightField';
import { PilotField } from './PilotField';

export function PlanForm({
  plan: { editor, briefing, droneError },
}: {
  plan: FlightPlan;
}): ReactNode {
  const { t } = useTranslation();
  const { values, editedFlight, errors, setFields } = editor;
  return (
    <Card>
      <Stack gap="lg">
        <TextField
          label={t('flights.fields.title')}
          value={values.title}
          error={errors.title}
          onChangeText={title => setFields({ title })}
        />
        <DateTimeField
          dateLabel={t('flights.fields.date')}
          timeLabel={t('flights.fields.time')}
          value={values.plannedStart}
          timeZone={briefing.timeZone}
          onChange={plannedStart => setFields({ plannedStart })}
        />
        <Row gap="md" align="flex-start">
          <Stack fill>
            <NumberField
              label={t('flights.fields.duration')}
              value={values.durationMin}
              error={errors.durationMin}
              onChange={durationMin => setFields({ durationMin })}
            />
          </Stack>
          <Stack fill>
            <HeightField
              heightM={values.maxHeightM}
              error={errors.maxHeightM}
              onChange={maxHeightM => setFields({ maxHeightM })}
            />
          </Stack>
        </Row>
        <DroneField
          flight={editedFlight}
          error={droneError}
          onChange={drone => setFields({ droneId: drone.id, droneName: getDroneName(drone) })}
        />
        <SelectField
          label={t('flights.fields.category')}
          options={FLIGHT_CATEGORIES.map(value => ({
            value,
            label: t(`common.category.${value}`),
            description: t(`flights.categoryHints.${value}`),
          }))}
          value={values.category}
          onChange={category => setFields({ category })}
        />
        <TextField
          label={t('flights.fields.purpose')}
          value={values.purpose}
          error={errors.purpose}
          onChangeText={purpose => setFields({ purpose })}
        />
        <PilotField flight={editedFlight} onChange={setFields} />
        <Stack>
          <ChipGroup
            label={t('flights.fields.urban')}
            options={[
              { value: true, label: t('common.yes') },
              { value: false, label: t('common.no') },
            ]}
            value={briefing.operation.isUrban}
            onChange={isUrban => setFields({ isUrban })}
          />
          <FieldMessage hint={t('flights.fields.urbanHint')} />
        </Stack>
      </Stack>
    </Card>
  );
}
