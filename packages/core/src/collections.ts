/** Adds up one figure of each item. */
export function sumOf<T>(items: readonly T[], figure: (item: T) => number): number {
  return items.reduce((sum, item) => sum + figure(item), 0);
}

/** The first of the items with the smallest figure. */
export function leastBy<T>(items: readonly T[], figure: (item: T) => number): T | undefined {
  let least: T | undefined;
  for (const item of items) if (least === undefined || figure(item) < figure(least)) least = item;
  return least;
}

/** The integers from `first` to `last`, both included. */
export function integers(first: number, last: number): number[] {
  const all: number[] = [];
  for (let value = first; value <= last; value++) all.push(value);
  return all;
}

/** The list with `item` added if it was absent, or removed if it was there. */
export function toggled<T>(items: readonly T[], item: T): T[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** The first item for each key, in order. */
export function uniqueBy<T>(items: readonly T[], keyOf: (item: T) => string | number): T[] {
  const keys = items.map(keyOf);
  return items.filter((item, index) => keys.indexOf(keyOf(item)) === index);
}
