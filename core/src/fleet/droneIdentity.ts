import type { Drone } from '../records';

/** The manufacturer is omitted when `model` already starts with it. */
export function getDroneName({
  manufacturer,
  model,
}: Pick<Drone, 'manufacturer' | 'model'>): string {
  const hasManufacturerPrefix = model.toLowerCase().startsWith(`${manufacturer.toLowerCase()} `);
  return hasManufacturerPrefix ? model : `${manufacturer} ${model}`;
}

function normaliseSerial(serial: string): string {
  return serial.replace(/\s/g, '').toUpperCase();
}

/** Ignores case and whitespace. */
export function findDroneBySerial(drones: readonly Drone[], serial: string): Drone | undefined {
  return drones.find(drone => normaliseSerial(drone.serial) === normaliseSerial(serial));
}
