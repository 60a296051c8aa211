import { toSearchKey } from '../places/searchKeys';

/** Matched against one clause in the form that `toSearchKey` gives it. */
const CLEARANCE_PATTERNS = [
  /\byou (can|may)( \w+ly| still| now)? (fly|take off|go ahead)\b/,
  /(?<!\b(not|t|never) )\b(safe|fine|ok|okay|legal|free|clear|cleared|allowed|permitted|good|ready) to (fly|take off|go)\b/,
  /(?<!\b(not|not an) )\ball clear\b/,
  /\b(flight|flying)( \w+)? is (safe|legal|allowed|permitted)\b/,
  /(?<!\bno )\b(puedes|podras|se puede) (volar|despegar)\b/,
  /(?<!\bno )\b(es seguro|es legal|esta permitido|autorizad[oa] (a|para)|listo para) (volar|despegar)\b/,
  /\bvuelo (es seguro|es legal|esta permitido)\b/,
  /(?<!\bno )\btienes (via libre|luz verde)\b/,
];

/** Whether `text` holds one of the usual ways of saying "you may fly", in English or Spanish. */
export function containsClearance(text: string): boolean {
  const clauses = text.split(/[.,;:!?\n]/).map(toSearchKey);
  return clauses.some(clause => CLEARANCE_PATTERNS.some(pattern => pattern.test(clause)));
}
