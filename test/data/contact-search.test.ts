import { range } from 'es-toolkit/math';

import { addContact, archiveContact, deleteContact, updateContact } from '@/data/contacts/writes';

import { heldOutNames, tunedNames } from './contact-names';
import { measureSounds, openBook } from './contact-support';

test('spellings of one name find each other, their own first, and no other name', async () => {
  const groups = [
    ['Rahim', 'Rohim', 'রহিম', 'রহীম'],
    ['Jamal', 'Zamal', 'জামাল'],
    ['Shafiq', 'Sofik', 'শফিক'],
    ['Md. Babul', 'Mohammad Babul', 'মোঃবাবুল', 'মো: বাবুল', 'মুহাম্মদ বাবুল'],
    ['Mahmud', 'মাহমুদ'],
    ['Karim', 'করিম'],
    ['Akram', 'আকরাম'],
  ];
  const { find } = await openBook(groups.flat());
  for (const group of groups) {
    for (const name of group) {
      const found = await find(name);
      expect(found[0]).toBe(name);
      expect(new Set(found)).toEqual(new Set(group));
    }
  }
});

test('a whole word, its start and its inside come before close and loose sound-alikes', async () => {
  const bestFirst = ['Salam', 'Salamat', 'Abdussalam', 'সালাম', 'সেলিম', 'সোলেমান'];
  const { find } = await openBook(bestFirst);
  expect(await find('salam')).toEqual(bestFirst);
});

test('words match in any order, and the address or number tells namesakes apart', async () => {
  const { find, store, ids } = await openBook([
    { name: 'রহিম মিয়া', address: 'উত্তর পাড়া', phone: '+8801712345678' },
    { name: 'রহিম শেখ', address: 'স্কুল রোড', phone: '+8801812000999' },
    { name: 'Jamal', address: 'Rahimpur' },
  ]);
  for (const typed of ['মিয়া রহিম', 'রহিম উত্তর', 'uttor rohim', 'রহিম ৬৭৮']) {
    expect(await find(typed)).toEqual(['রহিম মিয়া']);
  }
  expect(await find('rahim')).toEqual(['রহিম শেখ', 'রহিম মিয়া', 'Jamal']);

  await updateContact(store, ids[0], { address: null });
  expect(await find('রহিম উত্তর')).toEqual([]);
});

test.each([
  '01712345678',
  '০১৭১২-৩৪৫৬৭৮',
  '+880 1712 345678',
  '8801712',
  '008801712345678',
  '১৭১২',
  '5678',
])('the number is found as %s', async (typed) => {
  const { find } = await openBook([
    { name: 'রহিম', phone: '+8801712345678' },
    { name: 'করিম', phone: '+8801812000880' },
  ]);
  expect(await find(typed)).toEqual(['রহিম']);
  expect(await find('880')).toEqual(['করিম']);
});

test('signs and quotes are only text, and a pasted page finds nobody', async () => {
  const { find } = await openBook(['100% Store', 'a_b', "Rahim's", 'মা ❤️', '王伟']);
  expect(await find('%')).toEqual(['100% Store']);
  expect(await find('_')).toEqual(['a_b']);
  expect(await find("'")).toEqual(["Rahim's"]);
  expect(await find('❤️')).toEqual(['মা ❤️']);
  expect(await find('伟')).toEqual(['王伟']);
  expect(await find('" OR 1=1 --')).toEqual([]);
  expect(await find('কিছু লেখা '.repeat(5000))).toEqual([]);
});

test('a search finds the archived, but not the deleted or another book’s contacts', async () => {
  const { find, store, ids, personalBookId } = await openBook(['রহিম মিয়া', 'রহিম শেখ']);
  await archiveContact(store, ids[0]);
  await deleteContact(store, ids[1]);
  await addContact(store, { bookId: personalBookId, name: 'রহিম মামা' });
  expect(await find('রহিম')).toEqual(['রহিম মিয়া']);
});

test('pages of results keep their order and lose nobody', async () => {
  const names = range(130).map((n) => `${n % 2 ? 'Rahim' : 'রহিম'} ${n}`);
  const { find } = await openBook(names);
  const newestOf = (start) => names.filter((name) => name.startsWith(start)).reverse();
  expect(await find('rahim')).toEqual([...newestOf('Rahim'), ...newestOf('রহিম')]);
  expect(await find('')).toEqual(newestOf(''));
});

test.each([
  ['tuned', tunedNames, 1],
  ['held-out', heldOutNames, 0.9],
])('the %s names are found across scripts, while being typed too', async (_list, names, floor) => {
  const { searches, missed, notFirst, strangers, prefixes, lostPrefixes } =
    await measureSounds(names);
  expect(1 - missed.length / searches).toBeGreaterThanOrEqual(floor);
  expect(notFirst.length / searches).toBeLessThan(0.02);
  expect(strangers / searches).toBeLessThan(0.5);
  expect(lostPrefixes.length / prefixes).toBeLessThan(0.02);
});
