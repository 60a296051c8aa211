import type { z } from 'zod';
import { ApiError } from '../api/errors';
import { en } from './en';
import { i18n } from './i18n';

function isKeyOf<Table extends object>(table: Table, key: string): key is keyof Table & string {
  return Object.hasOwn(table, key);
}

function describeErrorCode(code: string): string {
  return i18n.t(`errors.${isKeyOf(en.errors, code) ? code : 'unknown'}`);
}

export function describeError(error: unknown): string {
  return describeErrorCode(error instanceof ApiError ? error.code : 'unknown');
}

/** Maps zod's built-in issues to `code` or `code:limit`. Core's own issues already carry a code. */
export function getValidationCode(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '')
    return issue.code === 'invalid_value' ? 'choiceRequired' : 'required';
  if (issue.code === 'too_small') return `tooSmall:${issue.minimum}`;
  if (issue.code === 'too_big')
    return `${issue.origin === 'string' ? 'tooLong' : 'tooLarge'}:${issue.maximum}`;
  if (issue.code === 'invalid_type' && issue.expected === 'int') return 'notInteger';
  if (issue.code === 'invalid_type' && issue.expected === 'number') return 'invalidNumber';
  return 'invalid';
}

export function describeValidationCode(validationCode: string): string {
  const [code = '', limit = ''] = validationCode.split(':');
  return i18n.t(`validation.${isKeyOf(en.validation, code) ? code : 'invalid'}`, { limit });
}
