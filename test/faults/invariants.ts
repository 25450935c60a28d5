const missing = (from) =>
  `select wanted from unnest($1::text[]) wanted where (select count(*) from ${from}) <> 1`;

/** Each query lists what breaks its invariant. */
export const invariantsOf = ({ bookings, paid, cancelled, messages }) => ({
  'no two live bookings overlap': [
    `
    select a.id from bookings a join bookings b on a.space_id = b.space_id and a.id < b.id and a.start < b.cleaning_end and b.start < a.cleaning_end
    where array[a.status, b.status] <@ '{pending, awaiting_payment, confirmed, completed}'`,
  ],
  'no acknowledged booking is lost': [missing('bookings where id = wanted::uuid'), [bookings]],
  'no acknowledged payment is lost': [
    missing('bookings where id = wanted::uuid and paid_at is not null'),
    [paid],
  ],
  'no acknowledged cancellation is lost': [
    missing(`bookings where id = wanted::uuid and status = 'cancelled'`),
    [cancelled],
  ],
  'each acknowledged message is stored once': [missing('messages where body = wanted'), [messages]],
  'no series is left in part': [
    'select id from series where count <> (select count(*) from bookings where series_id = series.id)',
  ],
  "each thread's messages are numbered with no gap": [
    'select id from threads where last_seq <> (select count(*) from messages where thread_id = threads.id)',
  ],
  'every charge is confirmed, or refunded once': [
    `
    select id from test_gateway.intents intent
    where case when state = 'charged' then amount else 0 end - (select coalesce(sum(amount), 0) from test_gateway.refunds where intent_id = intent.id)
      <> (select coalesce(sum(total - refund_amount), 0) from bookings where payment_intent_id = intent.id and paid_at is not null)`,
  ],
  'no hold, refund or intent is left open': [
    `
    select id from bookings where expires_at is not null
    union all select id from refunds where made_at is null
    union all select id from payment_intents where status in ('open', 'releasing')`,
  ],
  'each status change has one system message': [
    `
    select hold, step from (
      select coalesce(series_id, id) as hold, step, 1 as dates from booking_steps join bookings on id = booking_id
      union all
      select coalesce(series_id, bookings.id), "update"->>'step', -("update"->>'count')::int from messages join bookings on bookings.id = booking_id
    ) changes group by hold, step having sum(dates) <> 0`,
  ],
});
