import { MAX_NOTE_LENGTH } from '@bakinama/core/limits';
import { tidy } from '@bakinama/core/text';

export const placeholders = ['shop', 'name', 'amount', 'date'] as const;
export type Placeholder = (typeof placeholders)[number];

/** A placeholder as people type it: `{amount}`, `{ Amount }` or `{{amount}}`. */
const TYPED_PLACEHOLDER = new RegExp(`\\{{1,2} *(${placeholders.join('|')}) *\\}{1,2}`, 'gi');
const BRACED_WORD = /\{+[^{}\n]*\}+|\{\w*|\w*\}/;
/** People type `|` for a দাঁড়ি. The point of `Tk. {amount}` or `Mr. {name}` ends no sentence. */
const AFTER_SENTENCE = /(?<=[।|\n]|[!?] )|(?<=\. )(?!\{(?:amount|name)\})|(?<=\}\.)(?!\d)/;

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

function mentionsDate(sentence: string): boolean {
  return sentence.includes('{date}');
}

/** Puts `instead` in place of the sentences that mention the date, and keeps the others. */
function replaceDated(template: string, instead: string): string {
  const sentences = template.split(AFTER_SENTENCE);
  const first = sentences.findIndex(mentionsDate);
  return sentences
    .map((sentence, index) =>
      index === first ? sentence.replace(sentence.trim(), instead) : sentence,
    )
    .filter((sentence) => !mentionsDate(sentence))
    .join('')
    .trim();
}

/** The template without its date. If the amount or the shop goes with it, `builtIn` says them. */
export function withoutDate(template: string, builtIn: string, pleasePay: string): string {
  const kept = replaceDated(template, pleasePay);
  const isLost = (needed: string) => template.includes(needed) && !kept.includes(needed);
  return isLost('{amount}') || isLost('{shop}')
    ? replaceDated(template, replaceDated(builtIn, pleasePay))
    : kept;
}
