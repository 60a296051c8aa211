const PLAIN_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_INTEGER = /^-?[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;

/**
 * Parses a typed number with a decimal point or comma. Returns null if it is invalid or ambiguous:
 * `1.200` is 1200 in an integer field, but could also be 1.2 in a decimal one.
 */
export function parseNumberInput(input: string, kind: 'integer' | 'decimal'): number | null {
  const text = input.replace(/\s/g, '');
  if (GROUPED_INTEGER.test(text))
    return kind === 'integer' ? Number(text.replace(/[.,]/g, '')) : null;
  return PLAIN_NUMBER.test(text) ? Number(text.replace(',', '.')) : null;
}
