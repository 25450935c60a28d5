import { type PgTimestampBuilderInitial, customType, timestamp } from 'drizzle-orm/pg-core';

/** Minutes of a day, written `[480,720)`. */
export const minuteRange = customType<{ data: string }>({ dataType: () => 'int4range' });

/** Never defaults to the database's time: the server's clock is the only one. */
export const instant = (): PgTimestampBuilderInitial<''> =>
  timestamp({ withTimezone: true, precision: 3 });
