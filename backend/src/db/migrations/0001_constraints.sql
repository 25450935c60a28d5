-- What Drizzle's table definitions can't express.
CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
-- The backstop behind the space lock: two live bookings never overlap, cleaning included.
ALTER TABLE bookings ADD CONSTRAINT bookings_no_overlap
  EXCLUDE USING gist (space_id WITH =, tstzrange(start, cleaning_end) WITH &&)
  WHERE (status IN ('pending', 'awaiting_payment', 'confirmed'));
--> statement-breakpoint
-- An instant as the rules count it: whole minutes since the epoch.
CREATE FUNCTION epoch_minute(instant timestamptz) RETURNS integer
  LANGUAGE sql STABLE PARALLEL SAFE
  RETURN (date_part('epoch', instant) / 60)::integer;
--> statement-breakpoint
-- Covering indexes, which answer availability, earnings and search without visiting the tables.
CREATE INDEX bookings_busy ON bookings (space_id, cleaning_end, start) INCLUDE ("end", expires_at)
  WHERE status IN ('pending', 'awaiting_payment', 'confirmed');
--> statement-breakpoint
CREATE INDEX bookings_paid ON bookings (host_id, local_date)
  INCLUDE (earned, upcoming, paid_out, space_id, start, "end", status)
  WHERE paid_at IS NOT NULL;
--> statement-breakpoint
CREATE INDEX bookings_owed ON bookings (host_id) INCLUDE (earned, paid_out) WHERE earned > paid_out;
--> statement-breakpoint
CREATE INDEX spaces_search ON spaces (lat, lng)
  INCLUDE (id, min_hours, max_hours, closed_on_holidays, open_mask, timezone, specialty,
    price_hour, price_shift, price_day, shift_times)
  WHERE status = 'published';
