import { mapValues } from 'es-toolkit/object';
import { z } from 'zod';

import { invoiceTotals } from '../invoice';
import { MAX_PUSH_OPS } from '../limits';
import type { Row } from '../merge';
import { opSchema, type Op } from '../protocol';
import { recordSchemas, type NewRecord, type TableName } from '../records';
import { patchSchemaOf, tableRules, type Fields } from '../tables';
import { Refusal, type RefusedOp } from './refusal';

/** An op whose fields are valid. */
export interface Write {
  id: string;
  table: TableName;
  row: Row;
  /** Why it cannot create its row, if it is not a whole one. */
  incomplete?: RefusedOp;
}

/** An op that is refused whatever is stored. */
interface BadOp {
  refused: RefusedOp;
  rowId?: string;
}

export type ReadOp = Write | BadOp;

/** Compiled, the schemas check a push three times as fast. */
const compiledOp = z.compile(opSchema);
const compiledRecords = mapValues(recordSchemas, (schema) => z.compile(schema));

const envelope = z.object({ ops: z.array(z.unknown()) });
const nameable = z.object({
  id: z.string(),
  payload: z.object({ id: z.string().toLowerCase() }).optional().catch(undefined),
});

function fieldAtFault(error: z.ZodError): string | undefined {
  return error.issues[0]?.path[0]?.toString();
}

function invalid(input: unknown, field: string | undefined): BadOp {
  const op = nameable.safeParse(input).data;
  if (!op) throw new Refusal('badRequest', 'Every op must be an object with an `id`.');
  return { refused: { id: op.id, reason: 'invalid', field }, rowId: op.payload?.id };
}

/** An invoice is never edited, so no merge can excuse figures that disagree. */
function wrongInvoiceFigure(invoice: NewRecord<'Invoice'>): string | undefined {
  const { totalPaisa, duePaisa } = invoiceTotals(invoice);
  if (invoice.totalPaisa !== totalPaisa) return 'totalPaisa';
  return duePaisa < 0 ? 'paidPaisa' : undefined;
}

/** Only a create says where a row belongs or when it was made. */
function isPlainlyAnEdit(table: TableName, fields: Fields): boolean {
  return ['createdAt', ...Object.keys(tableRules[table].parents)].every(
    (field) => fields[field] === undefined,
  );
}

function write({ id, table, updatedAt, fieldTimes }: Op, fields: Fields): Write {
  return { id, table, row: Object.assign(fields, { updatedAt, fieldTimes }) as Row };
}

function readOp(input: unknown): ReadOp {
  const { data: op, error } = compiledOp.safeParse(input);
  if (error) return invalid(input, fieldAtFault(error));

  const { deletion } = tableRules[op.table];
  if (op.op === 'delete' && !deletion) return invalid(op, 'op');
  const payload = op.op === 'delete' ? { id: op.payload.id, ...deletion } : op.payload;

  const whole = compiledRecords[op.table].safeParse(payload);
  if (whole.success) {
    const figure = 'lines' in whole.data ? wrongInvoiceFigure(whole.data) : undefined;
    return figure ? invalid(op, figure) : write(op, whole.data);
  }

  const patch = patchSchemaOf(op.table).safeParse(payload);
  if (!patch.success) return invalid(op, fieldAtFault(patch.error));
  const incomplete: RefusedOp = isPlainlyAnEdit(op.table, patch.data)
    ? { id: op.id, reason: 'missingRow' }
    : { id: op.id, reason: 'invalid', field: fieldAtFault(whole.error) };
  return { ...write(op, patch.data), incomplete };
}

/** Checks all of a push that can be checked without the stored rows. */
export function readPush(body: unknown): ReadOp[] {
  const ops = envelope.safeParse(body).data?.ops;
  if (!ops) throw new Refusal('badRequest', 'The body must be JSON with a list of `ops`.');
  if (ops.length > MAX_PUSH_OPS) {
    throw new Refusal('tooLarge', `A push holds at most ${MAX_PUSH_OPS} ops.`);
  }
  return ops.map(readOp);
}
