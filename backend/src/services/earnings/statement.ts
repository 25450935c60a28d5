import { datesOfMonth } from '@saleta/core/time/calendar';
import { type Language, type Phrase, say } from '@saleta/core/wording/language';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { arg, prepared } from '../../db/statements';
import { bookings } from '../../db/tables/bookings';
import { onDates } from '../bookings/listing';
import { localTimesOfBooking } from '../bookings/reading';
import { amountCell, toSpreadsheet } from './spreadsheet';

const HEADINGS: Phrase[] = [
  ['Date', 'Data'],
  ['Start', 'Início'],
  ['End', 'Fim'],
  ['Space', 'Espaço'],
  ['Guest', 'Cliente'],
  ['Status', 'Situação'],
  ['Earned (R$)', 'Ganho (R$)'],
  ['Upcoming (R$)', 'Previsto (R$)'],
  ['Paid out (R$)', 'Repassado (R$)'],
  ['Booking', 'Reserva'],
];

const CONFIRMED: Phrase = ['Confirmed', 'Confirmada'];
const COMPLETED: Phrase = ['Completed', 'Concluída'];
const KEPT: Phrase = ['Cancelled with no refund', 'Cancelada sem reembolso'];

/** One row for each booking behind the month's figures, so that its columns add up to them. */
export async function statementOf(
  { db }: Context,
  hostId: string,
  month: string,
  language: Language,
): Promise<string> {
  const { id, status, start, end, timezone, spaceTitle, earned, upcoming, paidOut } = bookings;
  const rows = await prepared(db, 'statement', () =>
    db
      .select({
        id,
        status,
        start,
        end,
        timezone,
        spaceTitle,
        earned,
        upcoming,
        paidOut,
        guestName: sql<string>`(select name from users where id = bookings.guest_id)`,
      })
      .from(bookings)
      .where(and(eq(bookings.hostId, arg('hostId')), onDates, sql`earned + upcoming > 0`))
      .orderBy(start, id),
  ).execute({ hostId, ...datesOfMonth(month) });

  return toSpreadsheet([
    HEADINGS.map((heading) => say(heading, language)),
    ...rows.map((row) => {
      const { date, localTime, localEndTime } = localTimesOfBooking(row);
      const state = say(
        row.status === 'confirmed' ? CONFIRMED : row.status === 'completed' ? COMPLETED : KEPT,
        language,
      );
      return [
        date.split('-').reverse().join('/'),
        localTime,
        localEndTime,
        row.spaceTitle,
        row.guestName,
        state,
        ...[row.earned, row.upcoming, row.paidOut].map(amountCell),
        row.id,
      ];
    }),
  ]);
}
