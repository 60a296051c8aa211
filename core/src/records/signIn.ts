import { z } from 'zod';
import { emailSchema } from './fields';
import { LANGUAGES } from './profile';
import { userSchema } from './user';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;

export const signInRequestSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).optional(),
});
export type SignInRequest = z.output<typeof signInRequestSchema>;

export const linkTokenSchema = z.string().regex(/^[\w-]{1,128}$/);

export const signInProofSchema = z.union([
  z.object({
    email: emailSchema,
    code: z
      .string()
      .max(20)
      .transform(code => code.replace(/[\s-]/g, '')),
  }),
  z.object({ token: linkTokenSchema }),
]);
export type SignInProof = z.output<typeof signInProofSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.output<typeof sessionSchema>;
