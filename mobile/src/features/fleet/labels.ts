import { convertFlightHoursToMinutes } from '@vencejo/core';
import type { ClassMark, MaintenanceAction } from '@vencejo/core';
import { i18n } from '../../i18n';
import type { Formatter } from '../../i18n';

export function describeClassMark(classMark: ClassMark): string {
  return classMark === 'none'
    ? i18n.t('fleet.drone.noClass')
    : i18n.t('fleet.drone.className', { classMark });
}

export function formatMass(massGrams: number, formatter: Formatter): string {
  return massGrams < 1000
    ? formatter.formatQuantity(massGrams, 'g')
    : formatter.formatQuantity(massGrams / 1000, 'kg', 3);
}

export function formatFlightHours(flightHours: number, formatter: Formatter): string {
  return formatter.formatDuration(convertFlightHoursToMinutes(flightHours));
}

export function describeDeadline(
  { dueDate, dueFlightHours }: MaintenanceAction,
  formatter: Formatter,
): string {
  const date = dueDate !== null && formatter.formatDate(dueDate);
  const duration = dueFlightHours !== null && formatFlightHours(dueFlightHours, formatter);
  if (date && duration) return i18n.t('fleet.actions.dueOnOrAt', { date, duration });
  if (date) return i18n.t('fleet.actions.dueOn', { date });
  return duration ? i18n.t('fleet.actions.dueAt', { duration }) : i18n.t('fleet.actions.noDue');
}
