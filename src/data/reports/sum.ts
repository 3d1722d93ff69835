import { sql, type SQLWrapper } from 'drizzle-orm';

/** Zero, not null, where there are no rows. */
export function sumOf(value: SQLWrapper) {
  return sql<number>`coalesce(sum(${value}), 0)`;
}
