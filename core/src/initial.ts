import { spacedKey } from './search';
import { soundOfTitle } from './sounds';
import { letterClusters } from './text';

/** The letter that stands for a name. It skips titles such as Md, which half of a book shares. */
export function initialOf(name: string): string {
  const ownName = spacedKey(name)
    .split(' ')
    .find((word) => !soundOfTitle(word));
  return letterClusters(ownName || name)[0]?.toUpperCase() ?? '';
}
