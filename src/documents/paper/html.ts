import { escape } from 'es-toolkit/string';

/** Markup that is safe to put into a page. */
export interface Html {
  markup: string;
}

type Part = string | number | Html | Html[];

function markupOf(part: Part): string {
  if (Array.isArray(part)) return part.map(markupOf).join('');
  return typeof part === 'object' ? part.markup : escape(String(part));
}

/** A template that escapes every value that is not itself the result of one. */
export function html(template: TemplateStringsArray, ...parts: Part[]): Html {
  return { markup: String.raw(template, ...parts.map(markupOf)) };
}
