import type { HostCard } from '@saleta/core/contracts/spaces';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { arg, found, statement } from '../../db/statements';
import { type PersonFacts, personFacts, viewOfPerson } from '../accounts/users';
import { spacesOfHost } from '../spaces/reading';

interface Row {
  person: PersonFacts;
  bio: string | null;
  city: string | null;
  createdAt: Date;
  rate: number | null;
  minutes: number | null;
}

/** Of her last 100 requests, those that she answered or let expire. A withdrawn or open one says nothing. */
const readHost = statement<Row>(
  'host_card',
  sql`
  select ${personFacts(sql`users.id`)} as person, bio, city, created_at as "createdAt", rate, minutes
  from users, lateral (
    select
      avg((answered_at is not null)::int)::float8 as rate,
      percentile_cont(0.5) within group (order by date_part('epoch', answered_at - created_at) / 60) as minutes
    from (
      select answered_at, created_at from bookings
      where host_id = users.id and requested and position = 1 and (answered_at is not null or status = 'expired')
      order by created_at desc limit 100
    ) recent
  ) response
  where id = ${arg('id')} and is_host and deleted_at is null`,
);

export async function hostCard({ db }: Context, id: string): Promise<HostCard> {
  const { person, bio, city, createdAt, rate, minutes } = found(await readHost(db, { id }));
  return {
    ...viewOfPerson(person),
    bio,
    city,
    createdAt: createdAt.toISOString(),
    response: rate === null ? null : { rate, minutes },
    spaces: (await spacesOfHost(db, id)).filter(({ status }) => status === 'published'),
  };
}
