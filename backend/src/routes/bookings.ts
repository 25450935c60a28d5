import { bookingsApi } from '@saleta/core/contracts/bookings';
import { legalApi } from '@saleta/core/contracts/legal';
import { paymentsApi } from '@saleta/core/contracts/payments';
import type { Context } from '../context';
import { answerRequest, cancelBooking, previewCancellation } from '../services/bookings/actions';
import { bookingCalendar, seriesCalendar } from '../services/bookings/calendar-file';
import { createBooking, createSeries } from '../services/bookings/creating';
import { listBookings } from '../services/bookings/listing';
import { getBooking, getSeries } from '../services/bookings/reading';
import { getLegalDoc } from '../services/legal/legal';
import { confirmIntent, createIntent } from '../services/payments/intents';
import type { Serve } from './serve';

export function bookingRoutes(serve: Serve, context: Context): void {
  serve(legalApi.get, ({ params, query, language }) =>
    getLegalDoc(context.db, params.kind, query.version, language),
  );

  serve(bookingsApi.create, ({ caller, body, headers }) =>
    createBooking(context, caller.id, body, headers['idempotency-key']),
  );
  serve(bookingsApi.createSeries, ({ caller, body, headers }) =>
    createSeries(context, caller.id, body, headers['idempotency-key']),
  );
  serve(bookingsApi.series, ({ caller, params }) => getSeries(context, caller.id, params.id));
  serve(bookingsApi.list, ({ caller, query }) => listBookings(context, caller.id, query));
  serve(bookingsApi.get, ({ caller, params }) => getBooking(context, caller.id, params.id));
  serve(bookingsApi.accept, ({ caller, params }) =>
    answerRequest(context, caller.id, params.id, 'accept'),
  );
  serve(bookingsApi.decline, ({ caller, params, body }) =>
    answerRequest(context, caller.id, params.id, 'decline', body.reason),
  );
  serve(bookingsApi.cancellation, ({ caller, params, query }) =>
    previewCancellation(context, caller.id, params.id, query.scope),
  );
  serve(bookingsApi.cancel, ({ caller, params, body }) =>
    cancelBooking(context, caller.id, params.id, body),
  );
  serve(bookingsApi.calendarFile, async ({ caller, params }) => ({
    name: 'saleta.ics',
    content: await bookingCalendar(context, caller.id, params.id),
  }));
  serve(bookingsApi.seriesCalendarFile, async ({ caller, params }) => ({
    name: 'saleta.ics',
    content: await seriesCalendar(context, caller.id, params.id),
  }));

  serve(paymentsApi.createIntent, ({ caller, params }) =>
    createIntent(context, caller.id, params.id),
  );
  serve(paymentsApi.confirm, async ({ caller, params }) => ({
    status: await confirmIntent(context, caller.id, params.id),
  }));
}
