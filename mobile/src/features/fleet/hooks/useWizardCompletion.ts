import { getDroneRequirements } from '@vencejo/core';
import type { Drone, EntityFields } from '@vencejo/core';
import { useRecordEditor } from '../../../components/form';
import { useRootNavigation } from '../../../hooks';
import { useRecordStore } from '../../../store';
import { useLimitGate } from '../../plans';

interface WizardContext {
  /** The drone being edited, if any. */
  drone: Drone | undefined;
  /** The flight that is waiting for the drone, if any. */
  flightId: string | undefined;
  hasUnsavedInput: boolean;
}

interface WizardCompletion {
  saveDrone(values: EntityFields<'drone'>): Promise<void>;
  canAssignDrone(drone: Drone): boolean;
  /** Ends the wizard with `drone`: returns it to the waiting flight, or else opens it. */
  chooseDrone(drone: Drone): void;
}

export function useWizardCompletion({
  drone: editedDrone,
  flightId,
  hasUnsavedInput,
}: WizardContext): WizardCompletion {
  const store = useRecordStore();
  const navigation = useRootNavigation();
  const editor = useRecordEditor('drone', editedDrone, hasUnsavedInput);
  const { ensureAllowance } = useLimitGate();

  function canAssignDrone({ status }: Drone): boolean {
    return (
      status === 'active' &&
      flightId !== undefined &&
      store.getRecord('flight', flightId) !== undefined
    );
  }

  function chooseDrone(drone: Drone): void {
    if (!editedDrone) editor.releaseGuard();
    if (flightId && canAssignDrone(drone))
      navigation.popTo('FlightDetails', { flightId, wizardDroneId: drone.id });
    else navigation.replace('DroneDetail', { droneId: drone.id });
  }

  async function saveDrone(values: EntityFields<'drone'>): Promise<void> {
    if (!editedDrone && !(await ensureAllowance('drones'))) return;
    const fields = {
      ...values,
      isToy: values.isToy && values.classMark === 'C0',
      requirements: getDroneRequirements(values).map(({ code }) => code),
      createdAt: editedDrone ? editedDrone.createdAt : new Date().toISOString(),
    };
    const id = await editor.saveRecord(fields);
    if (editedDrone) navigation.goBack();
    else chooseDrone({ ...fields, id });
  }

  return { saveDrone, canAssignDrone, chooseDrone };
}
