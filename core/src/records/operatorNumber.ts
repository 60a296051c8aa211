import { z } from 'zod';

const OPERATOR_NUMBER = /^([a-z]{3})([a-z0-9]{12})([a-z0-9])(?:[-‐-―]?([a-z0-9]{3}))?$/;
const RADIX = 36;

/** Luhn modulo 36, as in AMC1 to Article 14(6) of Regulation (EU) 2019/947. */
function computeCheckCharacter(characters: string): string {
  const sum = [...characters].reduce((total, character, index) => {
    const value = parseInt(character, RADIX) * (index % 2 === 0 ? 2 : 1);
    return total + Math.floor(value / RADIX) + (value % RADIX);
  }, 0);
  return ((RADIX - (sum % RADIX)) % RADIX).toString(RADIX);
}

function matchOperatorNumber(input: string): RegExpExecArray | null {
  return OPERATOR_NUMBER.exec(input.replace(/\s/g, '').toLowerCase());
}

function parseOperatorNumber(input: string, context: z.RefinementCtx): string {
  const match = matchOperatorNumber(input);
  if (!match) {
    context.addIssue('operatorNumberFormat');
    return z.NEVER;
  }
  const [, country = '', body = '', checkCharacter = '', secret] = match;
  if (secret && computeCheckCharacter(body + secret) !== checkCharacter) {
    context.addIssue('operatorNumberChecksum');
    return z.NEVER;
  }
  return country.toUpperCase() + body + checkCharacter;
}

/**
 * Outputs the public 16 characters of an operator number. The three secret characters, when
 * present, are used to verify the checksum and then dropped.
 */
export const operatorNumberSchema = z.string().max(40).transform(parseOperatorNumber);

/** A drone carries its operator's number, or a free-form mark if its design is certified. */
export const droneRegistrationSchema = z
  .string()
  .trim()
  .max(40)
  .regex(/^[\p{L}\p{N}\p{P} ]*$/u, 'invalidCharacter')
  .transform((input, context) =>
    matchOperatorNumber(input) ? parseOperatorNumber(input, context) : input,
  );
