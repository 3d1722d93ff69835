import { readBookBalances } from '@/data/contacts/totals';
import { readDuesList } from '@/data/reports/dues-list';
import { readWorkspace } from '@/data/workspace';
import { duesListPaper } from '@/documents/dues-list';

import { rowsOf } from './read-pdf';
import { en, openOffice, render, TODAY } from './support';

async function listOf({ store }, bookId) {
  const book = (await store.read(readWorkspace)).allBooks.find(({ id }) => id === bookId);
  return render(en, duesListPaper(en, await store.read((db) => readDuesList(db, book)), TODAY));
}

test('receivable and payable stand apart, and add up to the book’s totals', async () => {
  const office = await openOffice();
  const phone = '+8801712345678';
  await office.contact({ name: 'Rahim', openingPaisa: 300_00, phone, nextPayDate: '2027-02-01' });
  await office.contact({ name: 'Settled' });
  await office.contact({ name: 'Mill', openingPaisa: -900_00 });
  await office.contact({ name: 'Mama', openingPaisa: 1, bookId: office.personalBookId });
  const moved = await office.contact({ name: 'Moved', openingPaisa: 500_50 });
  await office.update('Contact', moved, { archived: true });
  const gone = await office.contact({ name: 'Gone', openingPaisa: 25 });
  await office.update('Contact', gone, { deleted: true });

  const rows = rowsOf(await listOf(office, office.bookId));

  expect(rows.slice(2).filter(([first]) => first !== 'No.')).toEqual([
    ['Total receivable · 3 people'],
    ['1', 'Moved\nArchived', '', '', '৳500.50'],
    ['2', 'Rahim', '01712-345678', '1 Feb 2027', '৳300.00'],
    ['3', 'Gone\nArchived', '', '', '৳0.25'],
    ['Total', '৳800.75'],
    ['Total payable · 1 person'],
    ['1', 'Mill', '', '', '৳900.00'],
    ['Total', '৳900.00'],
  ]);
  expect(await office.store.read((db) => readBookBalances(db, office.bookId))).toMatchObject({
    receivablePaisa: 800_75,
    payablePaisa: 900_00,
  });
});

test('an empty personal book’s list says so, and names no shop', async () => {
  const office = await openOffice();

  const html = await listOf(office, office.personalBookId);

  expect(rowsOf(html).at(-1)).toEqual(['Everyone is settled']);
  expect(html).not.toContain('স্টোর');
});
