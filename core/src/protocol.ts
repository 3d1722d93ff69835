import { z } from 'zod';

import type { Row } from './merge';
import { recordSchemas, tableNames } from './records';

const table = z.enum(tableNames);

/** Rows were validated when the server stored them, so a reply is only checked for its shape. */
const row = z.custom<Row>((value) => {
  const candidate = value as Partial<Row> | null;
  return typeof candidate?.id === 'string' && typeof candidate.updatedAt === 'number';
});

export const opSchema = z.object({
  id: z.string().min(1).max(64),
  table,
  op: z.enum(['upsert', 'delete']),
  payload: z.looseObject({ id: z.string() }),
  updatedAt: z.int(),
  /** Sent by a repair, which uploads a row with the original time of each field. */
  fieldTimes: z.record(z.string(), z.int()).nullish(),
});

export const codeRequestReply = z.object({
  expiresInSeconds: z.number(),
  retryAfterSeconds: z.number(),
});

export const tokensReply = z.object({ accessToken: z.string(), refreshToken: z.string() });

export const signInReply = tokensReply.extend({
  user: recordSchemas.User.extend({ phone: z.string(), createdAt: z.int() }),
  invoiceMark: z.string(),
});

export const pushReply = z.object({
  accepted: z.array(z.string()),
  conflicts: z.array(z.object({ id: z.string(), table, row })),
  serverTime: z.int(),
});

export const pullReply = z.object({
  /** A row may leave out its null fields: pass it through `wholeRow` before merging. */
  changes: z.partialRecord(table, z.array(row)),
  until: z.int(),
  hasMore: z.boolean(),
  /** With `since=0`: how many rows the whole pull holds, for a restore's progress. */
  total: z.int().optional(),
  serverTime: z.int(),
});

export const digestReply = z.object({
  tables: z.record(table, z.object({ count: z.int(), checksum: z.string() })),
  until: z.int(),
  serverTime: z.int(),
});

export const deletionReply = z.object({ deleted: z.boolean() });

export const refusalReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** `reason` is an `OpRefusalReason`; `field` names the field at fault, if one is. */
    ops: z
      .array(z.object({ id: z.string(), reason: z.string(), field: z.string().optional() }))
      .optional(),
  }),
});

export type OpRefusalReason =
  /** The op is malformed, or a field breaks its rule. */
  | 'invalid'
  /** An edit or delete of a row that the server does not hold. */
  | 'missingRow'
  /** The row points at one that the account does not hold. */
  | 'missingParent';

export type Op = z.infer<typeof opSchema>;
export type CodeRequestReply = z.infer<typeof codeRequestReply>;
export type Tokens = z.infer<typeof tokensReply>;
export type SignInReply = z.infer<typeof signInReply>;
export type PushReply = z.infer<typeof pushReply>;
export type PullReply = z.infer<typeof pullReply>;
export type DigestReply = z.infer<typeof digestReply>;
export type RefusalReply = z.infer<typeof refusalReply>;
