import { say } from '@saleta/core/wording/language';
import { inArray, lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { type Tx, transaction } from '../../db/client';
import { type BookingRow, bookings } from '../../db/tables/bookings';
import { localTimesOfBooking } from '../bookings/reading';
import { enqueueAll } from '../../jobs/queue';
import { deliveriesOf } from './notify';

const BATCH = 100;

async function remind(tx: Tx, booking: BookingRow): Promise<void> {
  const time = localTimesOfBooking(booking).localTime;
  const jobs = await deliveriesOf(tx, booking.guestId, {
    kind: 'reminders',
    url: `/bookings/${booking.id}`,
    push: true,
    email: true,
    word: (language) => ({
      title: say(
        ['Reminder: your booking starts at {time}', 'Lembrete: sua reserva começa às {time}'],
        language,
        { time },
      ),
      body: [booking.spaceTitle, booking.address].filter(Boolean).join(' · '),
    }),
  });
  await enqueueAll(tx, jobs);
}

/** Clearing `remindAt` and queueing the reminder share a transaction, so each booking gets one. */
export async function sendReminders({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  for (let taken = BATCH; taken === BATCH;) {
    taken = await transaction(db, async (tx) => {
      const due = tx
        .select({ id: bookings.id })
        .from(bookings)
        .where(lte(bookings.remindAt, now))
        .limit(BATCH)
        .for('no key update', { skipLocked: true });
      const rows = await tx
        .update(bookings)
        .set({ remindAt: null })
        .where(inArray(bookings.id, due))
        .returning();
      for (const booking of rows) if (booking.start > now) await remind(tx, booking);
      return rows.length;
    });
  }
}
