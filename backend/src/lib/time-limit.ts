import pTimeout from 'p-timeout';

/** Gives up on an outside service before the app, at 15 seconds, gives up on us. */
export const inTime = <T>(call: Promise<T>): Promise<T> => pTimeout(call, { milliseconds: 10_000 });
