import { MAX_NOTE_LENGTH } from '@bakinama/core/limits';
import { tidy } from '@bakinama/core/text';

export const placeholders = ['shop', 'name', 'amount', 'date'] as const;
export type Placeholder = (typeof placeholders)[number];

/** A placeholder as people type it: `{amount}`, `{ Amount }` or `{{amount}}`. */
const TYPED_PLACEHOLDER = new RegExp(`\\{{1,2} *(${placeholders.join('|')}) *\\}{1,2}`, 'gi');
const BRACED_WORD = /\{+[^{}\n]*\}+|\{\w*|\w*\}/;
const AFTER_SENTENCE = /(?<=[।\n]|[.!?] )/;

/** Fills in one pass, so that nothing in a value is read as a placeholder. */
export function fillTemplate(template: string, values: Record<string, string>): string {
  return template.replace(/\{(\w+)\}/g, (typed, name: string) => values[name] ?? typed);
}

export function tidyTemplate(typed: string): string {
  return tidy(typed).replace(TYPED_PLACEHOLDER, (_, name: string) => `{${name.toLowerCase()}}`);
}

interface TemplateProblem {
  kind: 'templateBlank' | 'templateTooLong' | 'unknownPlaceholder';
  /** The unknown one, or a stray brace, as it was typed. */
  placeholder?: string;
}

export function templateProblem(typed: string): TemplateProblem | null {
  const template = tidyTemplate(typed);
  if (template === '') return { kind: 'templateBlank' };
  if (template.length > MAX_NOTE_LENGTH) return { kind: 'templateTooLong' };
  const placeholder = BRACED_WORD.exec(template.replace(TYPED_PLACEHOLDER, '\n'))?.[0];
  return placeholder ? { kind: 'unknownPlaceholder', placeholder } : null;
}

/**
 * Puts `instead` in place of the sentences that mention the date. Null if one of them also holds
 * something that must not be lost, such as the amount.
 */
export function withoutDate(template: string, instead: string): string | null {
  let text = '';
  let replacement = instead;
  for (const sentence of template.split(AFTER_SENTENCE)) {
    if (!sentence.includes('{date}')) text += sentence;
    else if (/\{(?!date\})/.test(sentence)) return null;
    else if (replacement) {
      text += sentence.replace(sentence.trim(), replacement);
      replacement = '';
    }
  }
  return text.trim();
}
