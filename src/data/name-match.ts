import { searchTerms, type SearchTerm } from '@bakinama/core/search';
import { tidy } from '@bakinama/core/text';
import { sql, type Column, type SQL } from 'drizzle-orm';

/** A search as SQL: the rows that it finds, and their rank, of which the lowest is the best. */
export interface Match {
  where: SQL;
  rank: SQL<number>;
}

/** The columns that hold a text's keys. */
interface Keys {
  searchKey: Column;
  soundKey: Column;
}

/** Far enough apart that one sound-alike word ranks below any words matched by their spelling. */
export const SOUND_RANK = 100;

export function holds(text: Column | SQL, part: string): SQL {
  return sql`instr(${text}, ${part})`;
}

function joined(parts: SQL[], operator: 'AND' | '+'): SQL<number> {
  return sql`(${sql.join(parts, sql.raw(` ${operator} `))})`;
}

export function flatMatch(where: SQL, rank: number): Match {
  return { where, rank: sql`${rank}` };
}

/** Ranks a row by the first of `matches` that finds it. The last needs no second look. */
export function anyMatch(matches: Match[]): Match {
  return matches.reduceRight((later, { where, rank }) => ({
    where: sql`(${where} OR ${later.where})`,
    rank: sql`iif(${where}, ${rank}, ${later.rank})`,
  }));
}

/** One word by its spelling (whole, at a word's start, anywhere), then by its sound. */
export function termMatches(keys: Keys, { spelling, sounds }: SearchTerm): Match[] {
  const words = sql`' ' || ${keys.searchKey} || ' '`;
  const bySpelling = {
    where: holds(keys.searchKey, spelling),
    rank: sql<number>`(NOT ${holds(words, ` ${spelling} `)}) + (NOT ${holds(words, ` ${spelling}`)})`,
  };
  const likenesses = sounds.map((sound, step) =>
    flatMatch(holds(keys.soundKey, sound), SOUND_RANK + step),
  );
  const loosest = likenesses.at(-1);
  return loosest ? [bySpelling, { ...anyMatch(likenesses), where: loosest.where }] : [bySpelling];
}

/**
 * Finds the rows whose name holds every typed word, in any order and either script.
 * `elsewhere` gives the other places in which a word may be found.
 */
export function matchName(
  table: Keys & { name: Column },
  typed: string,
  elsewhere: (term: SearchTerm) => Match[] = () => [],
): Match {
  const words = searchTerms(typed).map((term) =>
    anyMatch([...termMatches(table, term), ...elsewhere(term)]),
  );
  // Punctuation and emoji are in no key.
  if (words.length === 0) return flatMatch(holds(table.name, tidy(typed)), 0);
  return {
    where: joined(
      words.map(({ where }) => where),
      'AND',
    ),
    rank: joined(
      words.map(({ rank }) => rank),
      '+',
    ),
  };
}
