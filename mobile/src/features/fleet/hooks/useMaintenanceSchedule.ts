import { getMaintenanceDueState, MAINTENANCE_DUE_STATES } from '@vencejo/core';
import type { Drone, MaintenanceAction, MaintenanceDueState } from '@vencejo/core';
import { useMemo } from 'react';
import { useToday } from '../../../hooks';
import { useRecords } from '../../../store';
import { useDroneFlownMinutes } from './useDroneFlownMinutes';

export interface ScheduleItem {
  action: MaintenanceAction;
  drone: Drone;
  dueState: MaintenanceDueState;
}

const LAST_DATE = '9999-12-31';

function compareUrgency(first: ScheduleItem, second: ScheduleItem): number {
  return (
    MAINTENANCE_DUE_STATES.indexOf(first.dueState) -
      MAINTENANCE_DUE_STATES.indexOf(second.dueState) ||
    (first.action.dueDate ?? LAST_DATE).localeCompare(second.action.dueDate ?? LAST_DATE) ||
    first.action.title.localeCompare(second.action.title)
  );
}

export function isDue(
  item: ScheduleItem,
): item is ScheduleItem & { dueState: 'overdue' | 'dueSoon' } {
  return item.drone.status === 'active' && ['overdue', 'dueSoon'].includes(item.dueState);
}

/** The maintenance actions of every visible drone, most urgent first. */
export function useMaintenanceSchedule(): ScheduleItem[] {
  const actions = useRecords('maintenanceAction');
  const drones = useRecords('drone');
  const minutesByDrone = useDroneFlownMinutes();
  const today = useToday();
  return useMemo(() => {
    const dronesById = new Map(drones.map(drone => [drone.id, drone]));
    return actions
      .flatMap(action => {
        const drone = dronesById.get(action.droneId);
        if (!drone) return [];
        const flownMinutes = minutesByDrone.get(drone.id) ?? 0;
        return { action, drone, dueState: getMaintenanceDueState(action, { today, flownMinutes }) };
      })
      .sort(compareUrgency);
  }, [actions, drones, minutesByDrone, today]);
}
