import { expect } from '@playwright/test';

import { addContact } from '@/data/contacts/writes';

import { seedEntry } from '../../support/entries';

const keyNames = {
  '+': 'plus',
  '−': 'minus',
  '×': 'times',
  '÷': 'divide',
  '%': 'percent',
  '=': 'equals',
  '.': 'point',
  '<': 'erase',
  C: 'clear',
};

/** Taps the keypad, one key for each character. */
export async function tapKeys(app, keys) {
  for (const key of keys) {
    await app.tap(key in keyNames ? app.t(`calculator.${keyNames[key]}`) : app.format.digits(key));
  }
}

/** Saves an entry from a contact's screen. `term` names the button. */
export async function record(app, term, amount) {
  await app.tap(app.t(`terms.${term}`));
  await app.fill(app.t('common.amount'), amount);
  await app.tap(app.t('common.save'));
  await expect(app.testId('balance')).toBeVisible();
}

export async function fromMenu(app, key) {
  await app.tap(app.t('common.moreActions'));
  await app.row(app.t(key)).click();
}

export function expectBalance(app, term, taka) {
  const amount = app.format.money(Math.round(taka * 100));
  return expect(app.testId('balance')).toHaveText(app.t(`terms.${term}`) + amount);
}

export function expectRunning(app, takas) {
  const amounts = takas.map((taka) => app.format.money(Math.round(taka * 100)));
  // The list is drawn from its bottom, so the rows are read by their places on the screen.
  const fromTheTop = (cells) =>
    cells
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((cell) => cell.textContent);
  return expect.poll(() => app.testId('running-balance').evaluateAll(fromTheTop)).toEqual(amounts);
}

/** Signs in and opens a customer whose entries `fill` writes. Returns the customer's id. */
export async function openCustomer(app, fill?, fields = {}) {
  const id = await app.startWith(async ({ store, bookId }) => {
    const contactId = await addContact(store, { bookId, name: 'Rahim Store', ...fields });
    await fill?.((taka, more) => seedEntry(store, contactId, taka, more));
    return contactId;
  });
  await app.row('Rahim Store').click();
  return id;
}
