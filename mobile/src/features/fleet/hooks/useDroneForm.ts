import { droneSchema, findDroneBySerial } from '@vencejo/core';
import type { Drone, DroneTraits } from '@vencejo/core';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../../components/form';
import type { SchemaForm } from '../../../components/form';
import { useProfile, useRecords } from '../../../store';

type DroneForm = SchemaForm<typeof droneSchema>;
export type DroneControl = DroneForm['control'];

const traitsSchema = droneSchema.pick({
  classMark: true,
  massGrams: true,
  hasCamera: true,
  isToy: true,
});

const NEW_DRONE_VALUES = {
  manufacturer: '',
  model: '',
  serial: '',
  classMark: undefined,
  massGrams: undefined,
  hasCamera: true,
  isToy: false,
  insuranceExpiry: null,
  windLimitMs: null,
  teamId: null,
};

export function useDroneForm(drone: Drone | undefined): DroneForm {
  const { operatorRegNo } = useProfile();
  const form = useSchemaForm(droneSchema, drone ?? { ...NEW_DRONE_VALUES, regNo: operatorRegNo });
  const { watch, getFieldState, trigger } = form;

  // Steps validate without submitting, and react-hook-form revalidates only after a submission.
  useEffect(() => {
    const subscription = watch((_values, { name }) => {
      if (name && getFieldState(name).invalid) void trigger(name);
    });
    return () => subscription.unsubscribe();
  }, [watch, getFieldState, trigger]);

  return form;
}

/** Undefined until the class mark and the mass are valid. */
export function useDroneTraits(control: DroneControl): DroneTraits | undefined {
  return traitsSchema.safeParse(useWatch({ control })).data;
}

/** Another visible drone with the serial that the form holds. */
export function useDuplicateDrone(
  control: DroneControl,
  editedDroneId: string | undefined,
): Drone | undefined {
  const otherDrones = useRecords('drone').filter(drone => drone.id !== editedDroneId);
  return findDroneBySerial(otherDrones, useWatch({ control, name: 'serial' }));
}
