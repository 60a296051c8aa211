import escapeHtml from 'escape-html';

/** HTML that is safe to embed. The class is exported as a type only, so only `html` creates it. */
class Markup {
  constructor(readonly source: string) {}
}
export type { Markup };

/** Null, undefined and false render nothing. */
export type Content = Markup | string | number | null | undefined | false | readonly Content[];

function toSource(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (typeof content === 'string') return escapeHtml(content);
  if (typeof content === 'number') return String(content);
  return content ? content.map(toSource).join('') : '';
}

/** A template tag that escapes every value. The phones print with JavaScript enabled. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(
    literals.reduce((source, literal, index) => source + toSource(values[index - 1]) + literal),
  );
}
