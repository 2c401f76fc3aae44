import { escape } from 'es-toolkit';

/** Trusted markup. Anything else that is interpolated into `html` becomes text. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return escape(String(value));
}

/** A template tag that escapes its values, for element content and quoted attributes. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(strings.map((markup, index) => markup + renderValue(values[index])).join(''));
}
