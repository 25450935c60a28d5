/** `[start, end)` in minutes. */
export interface Range {
  start: number;
  end: number;
}

/** Ranges that only touch don't overlap. */
export const overlaps = (a: Range, b: Range): boolean => a.start < b.end && b.start < a.end;

export const covers = (outer: Range, inner: Range): boolean =>
  outer.start <= inner.start && inner.end <= outer.end;

/** Joins the ranges that touch or overlap. They must come sorted by start. */
export function joinRanges(sorted: readonly Range[]): Range[] {
  const joined: Range[] = [];
  let last: Range | undefined;
  for (const { start, end } of sorted) {
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else joined.push((last = { start, end }));
  }
  return joined;
}

/** The smallest range that covers them all. */
export function spanOf(ranges: readonly Range[]): Range {
  return {
    start: Math.min(...ranges.map((range) => range.start)),
    end: Math.max(...ranges.map((range) => range.end)),
  };
}
