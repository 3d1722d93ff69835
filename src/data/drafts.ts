import { localValue } from './store/local-value';

/** What was typed into a form and not yet saved. `key` names the form and what it edits. */
export function draftOf<T>(key: string) {
  return localValue<T | null>(`draft:${key}`, null);
}
