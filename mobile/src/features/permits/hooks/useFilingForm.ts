import {
  createPastDateSchema,
  FILED_PERMIT_STATUSES,
  getLocalDate,
  MADRID_TIME_ZONE,
  nameSchema,
  toInstant,
} from '@vencejo/core';
import type { PermitApplication } from '@vencejo/core';
import { useMemo } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useSchemaForm } from '../../../components/form';
import { useToday } from '../../../hooks';

export interface FilingValues {
  status: (typeof FILED_PERMIT_STATUSES)[number];
  reference: string;
  filedOn: string;
}
export type FilingForm = UseFormReturn<FilingValues, unknown, FilingValues>;

/** The form for what the Ministry's receipt says. `permit` must be a filed one. */
export function useFilingForm(permit?: PermitApplication): FilingForm {
  const today = useToday();
  const schema = useMemo(
    () =>
      z.object({
        status: z.enum(FILED_PERMIT_STATUSES),
        reference: nameSchema,
        filedOn: createPastDateSchema(today),
      }),
    [today],
  );
  return useSchemaForm(schema, {
    status: FILED_PERMIT_STATUSES.find(status => status === permit?.status) ?? 'submitted',
    reference: permit?.reference ?? '',
    filedOn: permit?.submittedAt ? getLocalDate(permit.submittedAt, MADRID_TIME_ZONE) : today,
  });
}

/** Keeps `knownInstant` if it is on the entered date. Only the date in Madrid affects the deadline. */
export function toFilingFields(
  { status, reference, filedOn }: FilingValues,
  knownInstant: string | null,
): Pick<PermitApplication, 'status' | 'reference' | 'submittedAt'> {
  const isSameDate =
    knownInstant !== null && getLocalDate(knownInstant, MADRID_TIME_ZONE) === filedOn;
  return {
    status,
    reference,
    submittedAt: isSameDate ? knownInstant : toInstant(filedOn, '12:00', MADRID_TIME_ZONE),
  };
}
