import { randomUUID } from 'node:crypto';

import { foldPush, perTable } from '@bakinama/core/api/fold-push';
import { invoiceMarkAfter } from '@bakinama/core/api/invoice-mark';
import { addToDigest, emptyDigest } from '@bakinama/core/digest';
import { signInReply } from '@bakinama/core/protocol';
import { defaultSettings, tableNames } from '@bakinama/core/records';
import { omitBy } from 'es-toolkit/object';

/** One account of the msw stand-in. It validates and merges with the server's own code. */
export function createMemoryAccount(phone) {
  const id = randomUUID();
  const createdAt = Date.now();
  const rows = perTable(() => new Map());
  const stamps = new WeakMap();
  const marks = new Map();
  let lastStamp = 0;

  function store(changes) {
    if (changes.length > 0) lastStamp = Math.max(lastStamp + 1, Date.now() * 1000);
    for (const { table, row } of changes) {
      rows[table].set(row.id, row);
      stamps.set(row, lastStamp);
    }
  }

  function listed(tables) {
    return tableNames.flatMap((table) =>
      [...tables[table].values()].map((row) => ({ table, row, stamp: stamps.get(row) })),
    );
  }

  store([{ table: 'User', row: { id, updatedAt: 0, ...defaultSettings } }]);

  return {
    id,
    phone,
    photos: new Map(),
    user: () => signInReply.shape.user.parse({ ...rows.User.get(id), phone, createdAt }),
    invoiceMark(deviceId) {
      if (!marks.has(deviceId)) marks.set(deviceId, invoiceMarkAfter(marks.size));
      return marks.get(deviceId);
    },
    push(ops) {
      const { changed, ...reply } = foldPush(id, ops, rows);
      store(listed(changed));
      return reply;
    },
    pull({ since, limit }) {
      const unseen = listed(rows)
        .filter(({ stamp }) => stamp > since)
        .sort((a, b) => a.stamp - b.stamp);
      const until = unseen[limit] ? Math.max(unseen[0].stamp, unseen[limit].stamp - 1) : lastStamp;
      const changes = {};
      for (const { table, row, stamp } of unseen) {
        if (stamp <= until) (changes[table] ??= []).push(omitBy(row, (value) => value === null));
      }
      const total = since === 0 ? unseen.length : undefined;
      return { changes, until, hasMore: until < lastStamp, total };
    },
    digest: () => ({
      tables: perTable((table) => addToDigest(emptyDigest, table, [...rows[table].values()])),
      until: lastStamp,
    }),
  };
}
