import {
  bigint,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

function owner() {
  return uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });
}

function moment() {
  return timestamp({ withTimezone: true }).notNull();
}

export const accounts = pgTable('Account', {
  id: uuid().primaryKey().defaultRandom(),
  phone: text().notNull().unique(),
  /** The stamp of the account's newest change. */
  lastStamp: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: moment().defaultNow(),
});

/** All that is kept of a deleted account: its random id, so that its other phones can find out. */
export const deletedAccounts = pgTable('DeletedAccount', { id: uuid().primaryKey() });

export const installs = pgTable(
  'Install',
  { ownerId: owner(), deviceHash: text().notNull(), invoiceMark: text().notNull() },
  (install) => [primaryKey({ columns: [install.ownerId, install.deviceHash] })],
);

export const photos = pgTable(
  'Photo',
  {
    ownerId: owner(),
    sha256: text().notNull(),
    contentType: text().notNull(),
    bytes: bytea().notNull(),
  },
  (photo) => [primaryKey({ columns: [photo.ownerId, photo.sha256] })],
);

export const signInCodes = pgTable('SignInCode', {
  phoneHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: moment(),
});

export const sessions = pgTable(
  'Session',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: owner(),
    refreshHash: text().notNull().unique(),
    expiresAt: moment(),
  },
  (session) => [index('Session_owner').on(session.ownerId)],
);

export const accessTokens = pgTable(
  'AccessToken',
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    expiresAt: moment(),
  },
  (token) => [index('AccessToken_session').on(token.sessionId)],
);

/** rate-limiter-flexible's own layout. A migration makes it unlogged, so counting needs no fsync. */
export const rateLimits = pgTable('RateLimit', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
