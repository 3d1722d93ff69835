import { gzipSync } from 'node:zlib';

import { tableNames } from '@bakinama/core/records';

import { act } from '@/data/store/action';

import { randomPhone } from '../support/api';
import { createPhone } from '../support/phone';
import { startTestServer } from '../support/server';
import { addShop } from '../support/shop';
import { createVirtualTime } from '../support/virtual-time';

export const dated = { date: Date.parse('2027-01-15T09:00:00+06:00'), day: '2027-01-15' };

export let server;
export let time;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => {
  time = createVirtualTime();
});
afterAll(() => server.close());

export async function newPhone(devices?) {
  const phone = createPhone(server, time, devices);
  await phone.start();
  return phone;
}

export async function signedInPhone(number, locale?) {
  const phone = await newPhone();
  await phone.signIn(number, locale);
  return phone;
}

/** A new account with one shop and one customer, all of it synced. */
export async function openAccount() {
  const number = randomPhone();
  const phone = await signedInPhone(number);
  const { bookId } = await addShop(phone.store);
  const person = (name) => ({ bookId, name, archived: false, deleted: false });
  const addContact = (on, name) => act(on.store, (a) => a.create('Contact', person(name)));
  const contactId = await addContact(phone, 'রহিম');
  const entry = (taka, fields?) => ({
    contactId,
    bookId,
    type: 'credit',
    purpose: 'regular',
    amountPaisa: taka * 100,
    ...dated,
    deleted: false,
    ...fields,
  });
  await time.pass(1000);
  phone.requests.length = 0;
  return {
    number,
    phone,
    contactId,
    entry,
    addContact,
    credit: (on, taka, fields?) =>
      act(on.store, (action) => action.create('LedgerEntry', entry(taka, fields))),
    async balance(on) {
      const [[paisa]] = await on.sql('SELECT balancePaisa FROM Contact WHERE id = ?', contactId);
      return paisa / 100;
    },
    onServer: (table) =>
      server.sql(
        `SELECT t.* FROM "${table}" t JOIN "Account" a ON a.id = t."ownerId" WHERE a.phone = $1`,
        [number],
      ),
  };
}

export function edit(phone, table, id, patch) {
  return act(phone.store, (action) => action.update(table, id, patch));
}

export function requestsTo(phone, prefix) {
  return phone.requests.filter(({ path }) => path.startsWith(prefix));
}

/** 100 kbit/s each way, with compressed replies. */
export async function slowLine(request, deliver) {
  const carry = (bytes) => time.sleep(bytes.length / 12.5);
  await carry(Buffer.from(request.body ?? ''));
  const reply = await deliver();
  await carry(gzipSync(await reply.clone().arrayBuffer()));
  return reply;
}

/** Copies an account's records, and returns the way to put that copy back. */
export async function dumpOf(phone) {
  const { id } = phone.session.account;
  const tables = [...tableNames, 'Photo'];
  const [{ lastStamp }] = await server.sql('SELECT * FROM "Account" WHERE id = $1', [id]);
  const dump = {};
  for (const table of tables) {
    const text = `SELECT json_agg(t)::text AS rows FROM "${table}" t WHERE "ownerId" = $1`;
    dump[table] = (await server.sql(text, [id]))[0].rows;
  }
  return async function restoreDump() {
    for (const table of [...tables].reverse()) {
      await server.sql(`DELETE FROM "${table}" WHERE "ownerId" = $1`, [id]);
    }
    for (const table of tables) {
      const text = `INSERT INTO "${table}" SELECT * FROM json_populate_recordset(NULL::"${table}", $1)`;
      await server.sql(text, [dump[table]]);
    }
    await server.sql('UPDATE "Account" SET "lastStamp" = $2 WHERE id = $1', [id, lastStamp]);
  };
}
