import { getDroneName } from '@vencejo/core';
import type { Drone } from '@vencejo/core';
import { useMemo } from 'react';
import { useToday } from '../../../hooks';
import { useRecords } from '../../../store';
import { useDroneFlownMinutes } from './useDroneFlownMinutes';
import { useMaintenanceSchedule } from './useMaintenanceSchedule';
import type { ScheduleItem } from './useMaintenanceSchedule';

export interface DroneSummary extends Drone {
  name: string;
  flownMinutes: number;
  /** Whether a flight of any status refers to the drone. */
  hasFlights: boolean;
  isInsuranceExpired: boolean;
  /** Most urgent first. */
  schedule: ScheduleItem[];
}

function compareSummaries(first: DroneSummary, second: DroneSummary): number {
  if (first.status !== second.status) return first.status === 'active' ? -1 : 1;
  return first.name.localeCompare(second.name) || first.serial.localeCompare(second.serial);
}

/** Every visible drone by name, with the retired ones last. */
export function useDroneSummaries(): DroneSummary[] {
  const drones = useRecords('drone');
  const minutesByDrone = useDroneFlownMinutes();
  const schedule = useMaintenanceSchedule();
  const today = useToday();
  return useMemo(
    () =>
      drones
        .map(drone => ({
          ...drone,
          name: getDroneName(drone),
          flownMinutes: minutesByDrone.get(drone.id) ?? 0,
          hasFlights: minutesByDrone.has(drone.id),
          isInsuranceExpired: drone.insuranceExpiry !== null && drone.insuranceExpiry < today,
          schedule: schedule.filter(item => item.drone.id === drone.id),
        }))
        .sort(compareSummaries),
    [drones, minutesByDrone, schedule, today],
  );
}
