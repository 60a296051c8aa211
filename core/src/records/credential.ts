import { z } from 'zod';
import { dateSchema, idSchema, makeOptional, nameSchema } from './fields';
import { attachmentsSchema } from './fileRef';

export const CREDENTIAL_TYPES = ['A1/A3', 'A2', 'STS', 'radio', 'other'] as const;
export type CredentialType = (typeof CREDENTIAL_TYPES)[number];

export const credentialSchema = z
  .object({
    /** Set by the server. */
    userId: makeOptional(idSchema),
    type: z.enum(CREDENTIAL_TYPES),
    number: nameSchema,
    issuer: nameSchema,
    issuedOn: dateSchema,
    expiresOn: makeOptional(dateSchema),
    attachments: attachmentsSchema,
  })
  .refine(({ issuedOn, expiresOn }) => expiresOn === null || expiresOn >= issuedOn, {
    path: ['expiresOn'],
    error: 'expiryBeforeIssue',
  });
