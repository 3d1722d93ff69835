import { searchContacts } from '@/data/contacts/search';
import { addContact } from '@/data/contacts/writes';

import { openShop } from '../support/shop';

/** Every item of a paged read. */
export async function readAll(store, readPage) {
  const items = [];
  let cursor = null;
  do {
    const page = await store.read((db) => readPage(db, cursor));
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}

/** A shop with these contacts, each a name or its fields, added a minute apart. */
export async function openBook(people = []) {
  const shop = await openShop();
  const { store, bookId, clock } = shop;
  const ids = [];
  for (const person of people) {
    clock.now += 60_000;
    const fields = typeof person === 'string' ? { name: person } : person;
    ids.push(await addContact(store, { bookId, ...fields }));
  }
  async function find(typed) {
    const found = await readAll(store, (db, cursor) => searchContacts(db, [bookId], typed, cursor));
    return found.map(({ name }) => name);
  }
  return { ...shop, ids, find };
}

/** Looks for each name of a list by its spelling in the other script, both ways round. */
export async function measureSounds(pairs) {
  const result = {
    searches: 0,
    missed: [],
    notFirst: [],
    strangers: 0,
    prefixes: 0,
    lostPrefixes: [],
  };
  for (const list of [pairs, pairs.map(([latin, bengali]) => [bengali, latin])]) {
    const { find } = await openBook(list.map(([, stored]) => stored));
    for (const [typed, stored] of list) {
      const found = await find(typed);
      result.searches += 1;
      result.strangers += found.filter((name) => name !== stored).length;
      if (!found.includes(stored)) {
        result.missed.push(typed);
        continue;
      }
      if (found[0] !== stored) result.notFirst.push(typed);
      for (let length = 2; length < typed.length; length += 1) {
        // A keyboard types a letter and its nukta with one key.
        if (typed[length] === '\u09bc') continue;
        const prefix = typed.slice(0, length);
        result.prefixes += 1;
        if (!(await find(prefix)).includes(stored)) result.lostPrefixes.push(prefix);
      }
    }
  }
  return result;
}
