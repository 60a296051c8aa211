/** Lower-case words without accents or punctuation, with `Sta.` and `Sto.` spelt out. */
export function toSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{Mark}·]/gu, '')
    .toLowerCase()
    .replace(/[^\p{Letter}\p{Number}]+/gu, ' ')
    .replace(/\bst([ao])\b/g, 'sant$1')
    .trim();
}

/** A bilingual name such as `Elx/Elche` also gives one key per language. */
export function listSearchKeys(names: string[]): string[] {
  const variants = names.flatMap(name => (name.includes('/') ? [name, ...name.split('/')] : name));
  return [...new Set(variants.map(toSearchKey))].filter(Boolean);
}
