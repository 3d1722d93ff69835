/**
 * What one account should hold. It shares no code with the app or the server: it knows what users
 * saved, and which ops the server acknowledged, in what order.
 */
export function createModel() {
  const deeds = [];
  const acknowledged = new Map();
  const rows = new Map();
  const fieldTimes = new Map();

  const standing = () => deeds.filter(({ isDiscarded }) => !isDiscarded);
  const rowsOf = (table) =>
    [...rows.values()].filter((row) => row.table === table).map(({ values }) => values);
  const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);

  return {
    standing,
    rowsOf,
    saved: (deed) => void deeds.push(deed),

    /** A deed that changed nothing has no ops, and a resent one carries its later corrections. */
    hasArrived({ id, opIds, fields = {}, isResent }) {
      if (!opIds.every((opId) => acknowledged.has(opId))) return false;
      if (opIds.length === 0 || isResent) return true;
      const write = opIds.map((opId) => acknowledged.get(opId)).find((each) => each.id === id);
      return Object.entries(fields).every(([field, value]) => write?.[field] === value);
    },

    /** For each field, the latest write wins, and the first to arrive wins a tie. */
    acknowledge({ id, table, op, payload, updatedAt }) {
      const flag = table === 'Invoice' ? { status: 'deleted' } : { deleted: true };
      const write = op === 'delete' ? { ...payload, ...flag } : payload;
      acknowledged.set(id, write);
      const row = rows.get(payload.id) ?? { table, values: {} };
      rows.set(payload.id, row);
      for (const [field, value] of Object.entries(write)) {
        const key = `${payload.id} ${field}`;
        if (updatedAt <= fieldTimes.get(key)) continue;
        fieldTimes.set(key, updatedAt);
        row.values[field] = value;
      }
    },

    /** A discarded deed takes along those that use a row which it created. */
    discard(deed) {
      const gone = new Set();
      for (const each of deeds.slice(deeds.indexOf(deed))) {
        if (each !== deed && ![each.id, ...each.uses].some((id) => gone.has(id))) continue;
        each.isDiscarded = true;
        if (each.isCreate) gone.add(each.id);
      }
    },

    balanceOf: (contactId) =>
      sum(
        rowsOf('LedgerEntry')
          .filter((entry) => entry.contactId === contactId && !entry.deleted)
          .map(({ type, amountPaisa }) => (type === 'credit' ? amountPaisa : -amountPaisa)),
      ),

    /** A total that follows from what users did alone: `effects` counts unless it was undone. */
    totalOf(key) {
      const undone = new Set(standing().map(({ undoes }) => undoes));
      undone.delete(undefined);
      return sum(standing().map(({ id, effects }) => (undone.has(id) ? 0 : (effects?.[key] ?? 0))));
    },
  };
}
