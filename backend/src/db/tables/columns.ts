import { type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core';

/** Never defaults to the database's time: the server's clock is the only one. */
export const instant = (): PgTimestampBuilderInitial<''> =>
  timestamp({ withTimezone: true, precision: 3 });
