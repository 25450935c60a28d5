import type { Logger } from 'pino';

const AT_ONCE = 6;

/** Works through items a few at a time. One that fails is logged, and stops no other. */
export async function eachInTurn<T>(
  items: readonly T[],
  log: Logger,
  work: (item: T) => Promise<unknown>,
): Promise<void> {
  const remaining = items.values();
  await Promise.all(
    Array.from({ length: AT_ONCE }, async () => {
      for (const item of remaining)
        await work(item).catch((err: unknown) => log.warn({ err }, 'Left for the next sweep'));
    }),
  );
}
