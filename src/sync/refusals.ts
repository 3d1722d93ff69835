import type { OpRefusalReason } from '@bakinama/core/protocol';
import type { TableName } from '@bakinama/core/records';
import { asc, eq, gte, min } from 'drizzle-orm';
import { minBy } from 'es-toolkit/array';
import { z } from 'zod';

import { pendingOps, type PendingOp } from '@/data/schema/local';
import type { Db, Topic } from '@/data/store/store';

import { actionsOf, rowsNeededBy } from './queue';
import { readSubject, type Subject } from './subject';

export interface RefusedAction {
  id: string;
  createdAt: number;
  /** The row that the user knows the action by: the invoice of a sale, not its stock moves. */
  subject: Subject;
  change: 'create' | 'edit' | 'delete';
  reason: OpRefusalReason | 'tooLarge';
  /** The field at fault, if the server named one. */
  field: string | null;
  /** How many later actions wait behind it. */
  waiting: number;
  /** How many of those use a row that it created, and so would be discarded with it. */
  dependent: number;
}

export const refusalTopics: Topic[] = ['PendingOp', 'Delivery'];

/** An action that writes several tables is known by the first of these among them. */
const LEADING_TABLES: TableName[] = ['Invoice', 'LedgerEntry', 'Product', 'Shop'];

const reasonSchema = z
  .enum(['invalid', 'missingRow', 'missingParent', 'tooLarge'])
  .catch('invalid');

/** The queued actions from the first refused one on. */
export async function readActionsFromRefusal(db: Db): Promise<PendingOp[][]> {
  const first = db
    .select({ seq: min(pendingOps.seq) })
    .from(pendingOps)
    .where(eq(pendingOps.hold, 'refused'));
  return actionsOf(
    await db
      .select()
      .from(pendingOps)
      .where(gte(pendingOps.seq, first))
      .orderBy(asc(pendingOps.seq)),
  );
}

/** The later actions that need a row which `action` claims, directly or through each other. */
function followers(
  actions: PendingOp[][],
  action: PendingOp[],
  claims: (op: PendingOp) => boolean,
) {
  const claimed = new Set<unknown>(action.filter(claims).map(({ rowId }) => rowId));
  return actions.slice(actions.indexOf(action) + 1).filter((later) => {
    const follows = later.flatMap(rowsNeededBy).some((id) => claimed.has(id));
    if (follows) for (const { rowId } of later.filter(claims)) claimed.add(rowId);
    return follows;
  });
}

export function dependentsOf(actions: PendingOp[][], action: PendingOp[]): PendingOp[][] {
  return followers(actions, action, ({ before }) => !before);
}

function rank({ table, before }: PendingOp): number {
  // A new contact leads its opening balance.
  if (table === 'Contact' && !before) return -1;
  return LEADING_TABLES.includes(table) ? LEADING_TABLES.indexOf(table) : LEADING_TABLES.length;
}

function changeOf({ op, before }: PendingOp): RefusedAction['change'] {
  if (op === 'delete') return 'delete';
  return before ? 'edit' : 'create';
}

/** Oldest first. */
export async function readRefusedActions(db: Db): Promise<RefusedAction[]> {
  const actions = await readActionsFromRefusal(db);
  const refused: RefusedAction[] = [];
  for (const action of actions) {
    const lead = minBy(action, rank);
    if (lead?.hold !== 'refused') continue;
    const subject = await readSubject(db, lead.table, lead.rowId);
    if (!subject) continue;
    const fault = lead.fault ?? action.find((op) => op.fault)?.fault;
    refused.push({
      id: lead.actionId,
      createdAt: lead.createdAt,
      subject,
      change: changeOf(lead),
      reason: reasonSchema.parse(fault?.reason),
      field: fault?.field ?? null,
      waiting: followers(actions, action, () => true).length,
      dependent: dependentsOf(actions, action).length,
    });
  }
  return refused;
}
