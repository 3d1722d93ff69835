import { mergeRow, wholeRow, type Row } from '../merge';
import type { PushReply } from '../protocol';
import { tableNames, type TableName } from '../records';
import { tableRules } from '../tables';
import type { ReadOp, Write } from './read-push';
import { Refusal, type RefusedOp } from './refusal';

export type PerTable<T> = Record<TableName, T>;
export type RowsById = Map<string, Row>;

interface Folded extends Omit<PushReply, 'serverTime'> {
  /** The rows to store, as the whole push leaves them. */
  changed: PerTable<RowsById>;
}

export function perTable<T>(valueOf: (table: TableName) => T): PerTable<T> {
  return Object.fromEntries(tableNames.map((table) => [table, valueOf(table)])) as PerTable<T>;
}

const parentFields = perTable((table) => Object.entries(tableRules[table].parents));

/** The ids of all the rows that `foldPush` reads. Of a parent it asks only whether it exists. */
export function idsNamedBy(ops: ReadOp[]) {
  const ids = perTable(() => ({ written: new Set<string>(), parents: new Set<string>() }));
  for (const op of ops) {
    if ('refused' in op) continue;
    ids[op.table].written.add(op.row.id);
    for (const [field, parent] of parentFields[op.table]) {
      const id = op.row[field];
      if (typeof id === 'string') ids[parent].parents.add(id);
    }
  }
  return ids;
}

function created({ table, row }: Write): Row {
  const whole = wholeRow(table, row);
  // Merging a row with itself drops the field times that say nothing.
  return row.fieldTimes ? mergeRow(table, whole, whole).row : whole;
}

/** Plays a push over an account's stored rows, which it leaves untouched. It is all or nothing. */
export function foldPush(ownerId: string, ops: ReadOp[], stored: PerTable<RowsById>): Folded {
  const changed = perTable((): RowsById => new Map());
  const applied = new Set<string>();
  const losers = new Map<string, Write>();
  const refused: RefusedOp[] = [];
  /** The rows of refused ops. An op that fails only for want of one is not itself at fault. */
  const withheld = new Set<unknown>();

  function current(table: TableName, id: string): Row | undefined {
    return changed[table].get(id) ?? stored[table].get(id);
  }

  function obstacleTo({ id, table, row, incomplete }: Write): [RefusedOp, string] | undefined {
    if (table === 'User' && row.id !== ownerId) return [{ id, reason: 'missingRow' }, row.id];
    if (incomplete && !current(table, row.id)) return [incomplete, row.id];
    for (const [field, parent] of parentFields[table]) {
      const parentId = row[field];
      if (typeof parentId === 'string' && !current(parent, parentId)) {
        return [{ id, reason: 'missingParent', field }, parentId];
      }
    }
    return undefined;
  }

  function apply(op: Write): void {
    const before = current(op.table, op.row.id);
    const merged = before && mergeRow(op.table, before, op.row);
    if (!merged || merged.changed) changed[op.table].set(op.row.id, merged?.row ?? created(op));
    if (merged?.lost.length) losers.set(op.id, op);
    applied.add(op.id);
  }

  for (const op of ops) {
    if ('refused' in op) {
      refused.push(op.refused);
      withheld.add(op.rowId);
      continue;
    }
    const [refusal, missingId] = obstacleTo(op) ?? [];
    if (refusal) {
      if (!withheld.has(missingId)) refused.push(refusal);
      withheld.add(op.row.id);
    } else {
      apply(op);
    }
  }

  if (refused.length > 0) {
    throw new Refusal('refusedOps', 'Some ops were refused, so none was applied.', {
      ops: refused,
    });
  }
  return {
    changed,
    accepted: [...applied].filter((id) => !losers.has(id)),
    conflicts: [...losers.values()].map(({ id, table, row }) => ({
      id,
      table,
      row: wholeRow(table, current(table, row.id) ?? row),
    })),
  };
}
