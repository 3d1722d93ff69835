import { isDeepStrictEqual } from 'node:util';

import { tableNames } from '@bakinama/core/records';
import { omit, omitBy } from 'es-toolkit/object';

import { selectRows } from '@/data/store/rows';

/** Rows by id, without their null fields. */
function byId(rows, without = []) {
  return Object.fromEntries(
    rows.map((row) => [row.id, omitBy(omit(row, without), (value) => value === null)]),
  );
}

function firstDifference(actual, expected) {
  const id = Object.keys({ ...actual, ...expected }).find(
    (each) => !isDeepStrictEqual(structuredClone(actual[each]), structuredClone(expected[each])),
  );
  return id && `${JSON.stringify(actual[id])} in place of ${JSON.stringify(expected[id])}`;
}

/** Whatever the clock says, and whatever a pull brings, a save shows at once. */
export async function checkSaveShows(world, phone, { table, id, fields = {} }) {
  for (const [field, value] of Object.entries(fields)) {
    const [[shown]] = await phone.sql(`SELECT ${field} FROM ${table} WHERE id = ?`, id);
    const isShown = shown === (typeof value === 'boolean' ? Number(value) : value);
    world.expect(isShown, 1, `${phone.name} shows ${field} ${shown} after saving ${value}`);
  }
}

/** What must hold at every moment, synced or not. */
export async function checkPhoneMidway(world, phone) {
  const halfSales = await phone.sql(
    `SELECT number FROM Invoice WHERE NOT EXISTS
     (SELECT 1 FROM StockMove WHERE invoiceId = Invoice.id AND reason <> 'reversal')`,
  );
  world.expect(halfSales.length === 0, 3, `${phone.name} holds half of invoice ${halfSales}`);

  const own = world
    .accountOn(phone)
    .model.standing()
    .map(({ id }) => id);
  const held = await phone.sql('SELECT id FROM Shop UNION SELECT id FROM Contact');
  const isAllOwn = held.every(([id]) => own.includes(id));
  world.expect(isAllOwn, 5, `${phone.name} shows rows that are not the account's`);
}

function checkNothingLost(world, model) {
  for (const deed of model.standing()) {
    world.expect(model.hasArrived(deed), 1, `a saved ${deed.table} never arrived as it was typed`);
  }
}

function checkNothingDoubled(world, model) {
  for (const table of ['Contact', 'LedgerEntry', 'CashEntry', 'Product', 'Invoice']) {
    const stored = model.rowsOf(table).filter(({ invoiceId }) => !invoiceId).length;
    const saved = model.standing().filter((deed) => deed.isCreate && deed.table === table).length;
    world.expect(stored === saved, 3, `${saved} of ${table} were saved, and ${stored} are stored`);
  }
  const numbers = model.rowsOf('Invoice').map(({ number }) => number);
  world.expect(new Set(numbers).size === numbers.length, 3, `a number repeats in ${numbers}`);
}

async function checkTotals(world, model, phone) {
  function expectTotal(what, actual, expected) {
    world.expect(actual === expected, 3, `${phone.name} has ${what} ${actual}, not ${expected}`);
  }
  for (const [id, paisa] of await phone.sql('SELECT id, balancePaisa FROM Contact')) {
    expectTotal('balance', paisa, model.balanceOf(id));
  }
  for (const [id, stock] of await phone.sql('SELECT id, stockThousandths FROM Product')) {
    expectTotal('stock', stock / 1000, model.totalOf(id));
  }
  for (const table of ['CashEntry', 'LedgerEntry']) {
    const [[paisa]] = await phone.sql(
      `SELECT total(signedPaisa) FROM ${table} WHERE invoiceId IS NOT NULL`,
    );
    expectTotal(`${table} postings of`, paisa, model.totalOf(table));
  }
}

/** After all has synced: the server holds what the model does, and each phone what the server does. */
export async function checkAccount(world, { number, model }, phones) {
  const client = await world.server.signIn(number);
  const { changes } = (await client.pull()).body;
  checkNothingLost(world, model);
  checkNothingDoubled(world, model);

  for (const table of tableNames) {
    const stored = changes[table] ?? [];
    world.count('rows', stored.length);
    if (table !== 'User') {
      const values = byId(stored, ['updatedAt', 'fieldTimes']);
      const wrong = firstDifference(values, byId(model.rowsOf(table)));
      world.expect(!wrong, 2, `the server holds ${table} ${wrong}`);
    }
    for (const phone of phones) {
      const rows = await phone.store.read((db) => selectRows(db, table, '', []));
      const wrong = firstDifference(byId(rows), byId(stored));
      world.expect(!wrong, 4, `${phone.name} holds ${table} ${wrong}`);
    }
  }
  for (const phone of phones) await checkTotals(world, model, phone);
  for (const { photoUrl } of model.rowsOf('LedgerEntry').filter((entry) => entry.photoUrl)) {
    world.expect((await client.call('GET', photoUrl)).status === 200, 1, 'a photo never arrived');
  }
}
