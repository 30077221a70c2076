const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that `html` inserts without escaping. */
export interface SafeHtml {
  markup: string;
}

export type HtmlValue = string | number | SafeHtml | HtmlValue[];

/** A template tag that escapes every interpolated string and concatenates arrays. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return {
    markup: literals.map((literal, index) => literal + toMarkup(values[index] ?? '')).join(''),
  };
}

function toMarkup(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  if (typeof value === 'object') return value.markup;
  return `${value}`.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}
