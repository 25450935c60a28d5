import { openMinutes } from '@saleta/core/availability/timeline';
import { integers, sumOf } from '@saleta/core/collections';
import type { Figure } from '@saleta/core/contracts/bookings';
import type { Earnings, Figures } from '@saleta/core/contracts/earnings';
import { addMonths, datesOfMonth, monthOfDate } from '@saleta/core/time/calendar';
import { localDateOf } from '@saleta/core/time/zone';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/client';
import { arg, found, statement, total } from '../../db/statements';
import { statusIn } from '../../db/tables/bookings';
import { openingRulesOfHost } from '../hosting/opening-rules';
import { todayOfHost } from '../spaces/reading';

type Sums = Record<Figure | 'minutes', number>;

const paidOnDates = sql`host_id = ${arg('hostId')} and paid_at is not null and local_date between ${arg('fromDate')} and ${arg('toDate')}`;

const sumBySpace = statement<Sums & { spaceId: string }>(
  'earnings_by_space',
  sql`
  select
    space_id as "spaceId",
    ${total(sql`earned`)} as earned,
    ${total(sql`upcoming`)} as upcoming,
    ${total(sql`paid_out`)} as "paidOut",
    ${total(sql`earned - paid_out`)} as owed,
    ${total(sql`case when ${statusIn(['confirmed', 'completed'])} then epoch_minute("end") - epoch_minute(start) end`)} as minutes
  from bookings where ${paidOnDates} group by space_id`,
);

const sumByMonth = statement<Earnings['months'][number]>(
  'earnings_by_month',
  sql`
  select to_char(local_date, 'YYYY-MM') as month, ${total(sql`earned`)} as earned, ${total(sql`upcoming`)} as upcoming
  from (select local_date, sum(earned) as earned, sum(upcoming) as upcoming from bookings where ${paidOnDates} group by local_date) days
  group by 1`,
);

const sumOwed = statement<{ owed: number }>(
  'host_balance',
  sql`
  select ${total(sql`earned - paid_out`)} as owed from bookings where host_id = ${arg('hostId')} and earned > paid_out`,
);

/** What a host has earned and not yet been paid, over all months. */
export const balanceOf = async (db: Db, hostId: string): Promise<number> =>
  found(await sumOwed(db, { hostId })).owed;

const NOTHING: Sums = { earned: 0, upcoming: 0, paidOut: 0, owed: 0, minutes: 0 };

function figuresOf(rows: (Sums & { open: number })[]): Figures {
  const sum = (key: keyof Sums | 'open'): number => sumOf(rows, (row) => row[key]);
  return {
    earned: sum('earned'),
    upcoming: sum('upcoming'),
    paidOut: sum('paidOut'),
    owed: sum('owed'),
    occupancy: sum('minutes') / (sum('open') || 1),
  };
}

/** A month's figures, in all and for each space that was on offer or has paid bookings in it. */
export async function figuresOfMonth(
  db: Db,
  hostId: string,
  month: string,
): Promise<Figures & Pick<Earnings, 'spaces'>> {
  const dates = datesOfMonth(month);
  const [sums, hosted] = await Promise.all([
    sumBySpace(db, { hostId, ...dates }),
    openingRulesOfHost(db, hostId, dates),
  ]);
  const sumsById = new Map(sums.map((row) => [row.spaceId, row]));

  const rows = hosted.flatMap((rules) => {
    const { id, title, status, timezone, createdAt } = rules.space;
    const listedOn = localDateOf(timezone, createdAt);
    const own =
      sumsById.get(id) ??
      (status === 'published' && listedOn <= dates.toDate ? NOTHING : undefined);
    if (!own) return [];
    const open = openMinutes(rules, {
      ...dates,
      fromDate: listedOn > dates.fromDate ? listedOn : dates.fromDate,
    });
    // Hours may have shrunk since a booking was made, and a day's booking includes its breaks.
    return { ...own, spaceId: id, title, open: Math.max(open, own.minutes) };
  });
  return {
    ...figuresOf(rows),
    spaces: rows.map((row) => ({ spaceId: row.spaceId, title: row.title, ...figuresOf([row]) })),
  };
}

export async function earningsOf(
  context: Context,
  hostId: string,
  asked: string | undefined,
): Promise<Earnings> {
  const { db } = context;
  const current = monthOfDate(await todayOfHost(context, hostId));
  const month = asked ?? current;
  // The chart ends two months ahead and stays put, unless the month asked for lies outside it.
  const usualEnd = addMonths(current, 2);
  const last = month > usualEnd || month < addMonths(usualEnd, -11) ? month : usualEnd;
  const [figures, byMonth, balance] = await Promise.all([
    figuresOfMonth(db, hostId, month),
    sumByMonth(db, {
      hostId,
      fromDate: datesOfMonth(addMonths(last, -11)).fromDate,
      toDate: datesOfMonth(last).toDate,
    }),
    balanceOf(db, hostId),
  ]);
  const months = integers(-11, 0)
    .map((offset) => addMonths(last, offset))
    .map(
      (name) =>
        byMonth.find((row) => row.month === name) ?? { month: name, earned: 0, upcoming: 0 },
    );
  return { ...figures, month, balance, months };
}
