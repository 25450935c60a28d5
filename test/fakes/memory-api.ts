import { randomUUID } from 'node:crypto';
import { freeSlotInside, nearestFreeSlots } from '@saleta/core/availability/finders';
import { listSlots } from '@saleta/core/availability/slots';
import { summarizeDates, viewOfSlot } from '@saleta/core/availability/views';
import { deadlineFor } from '@saleta/core/booking/deadlines';
import { readStart, slotsForOrder } from '@saleta/core/booking/order';
import { freeCancellationLabel, refundFor } from '@saleta/core/booking/refunds';
import { LIVE_STATUSES, STATUS_GRAPH, mayTake, statusAt } from '@saleta/core/booking/status';
import { wholeList } from '@saleta/core/contracts/fields';
import { distanceKm } from '@saleta/core/geo';
import { basePrice } from '@saleta/core/pricing/price';
import { Problem } from '@saleta/core/problem';
import { datesOfMonth, instantOf, monthOfDate } from '@saleta/core/time/calendar';
import { localDateOf, localStampOf, rangeOfDates, readInstant } from '@saleta/core/time/zone';

const VERSION = '1.0';

function refuse(code, details) {
  throw new Problem(code, details);
}

const personOf = (id) => ({ id, name: 'Helena', photoUrl: null, deleted: false });

/** The main calls, in memory. Core decides what is free and what it costs, so its 409s are the real ones. */
export class MemoryApi {
  spaces = [];
  bookings = [];
  favorites = [];
  /** Handlers for further calls, by `METHOD /path`. */
  extra = {};

  constructor(now) {
    this.now = new Date(now);
  }

  addSpace(hostId, fields) {
    const timezone = 'America/Sao_Paulo';
    const space = {
      id: randomUUID(),
      hostId,
      host: personOf(hostId),
      status: 'published',
      description: '',
      facilities: [],
      photos: [randomUUID()],
      capacity: 1,
      timezone,
      utcOffset: -180,
      today: localDateOf(timezone, this.now),
      geohash: null,
      currency: 'BRL',
      ratingCount: 0,
      missing: [],
      priceShift: null,
      priceDay: null,
      shifts: [],
      rates: [],
      longBookingDiscount: null,
      closedOnHolidays: false,
      minHours: 1,
      maxHours: 12,
      noticeHours: 1,
      ...fields,
    };
    this.spaces.push(space);
    return space;
  }

  /** The app's `Api`, for one user or a visitor. Requests and replies pass through the real contracts. */
  as(userId) {
    return {
      call: async (endpoint, request) => {
        const name = `${endpoint.method} ${endpoint.path}`;
        if (endpoint.access === 'user' && !userId) refuse('unauthenticated');
        const input = { userId };
        for (const part of ['params', 'query', 'headers', 'body'])
          if (endpoint[part])
            input[part] =
              endpoint[part].safeParse(request[part] ?? {}).data ?? refuse('invalid_input');
        const reply = await (this.extra[name] ?? this.handlers[name] ?? refuse('not_found'))(input);
        return endpoint.reply?.parse(JSON.parse(JSON.stringify(reply)));
      },
    };
  }

  space = (id) => this.spaces.find((space) => space.id === id) ?? refuse('not_found');
  own = (id, userId) =>
    this.bookings.find(
      (booking) => booking.id === id && [booking.guestId, booking.hostId].includes(userId),
    ) ?? refuse('not_found');
  saved = (userId) =>
    this.favorites.filter((favorite) => favorite.userId === userId).map(({ spaceId }) => spaceId);

  agenda(id) {
    const live = this.bookings.filter(
      (booking) => booking.spaceId === id && LIVE_STATUSES.includes(statusAt(booking, this.now)),
    );
    return {
      space: this.space(id),
      away: [],
      overrides: [],
      blocks: [],
      isHoliday: () => false,
      bookings: live.map(({ slot }) => slot),
    };
  }

  offer(id, order) {
    const agenda = this.agenda(id);
    const zone = agenda.space.timezone;
    const start = readStart(zone, order.start);
    const [slot] =
      slotsForOrder(agenda, order, [start], this.now) ??
      refuse('slot_taken', {
        alternatives: nearestFreeSlots(agenda, order, start, this.now).map((free) =>
          viewOfSlot(zone, free),
        ),
      });
    return {
      slot,
      ...viewOfSlot(zone, slot),
      ...slot.price,
      freeCancellationUntil: freeCancellationLabel(zone, instantOf(start), this.now),
    };
  }

  view(booking) {
    const secondsLeft = booking.expiresAt && (booking.expiresAt - this.now) / 1000;
    return {
      ...booking,
      secondsLeft,
      status: statusAt(booking, this.now),
      canCancel: mayTake('cancel', 'guest', booking, this.now),
    };
  }

  step(booking, step, actor, reason = null) {
    const status = STATUS_GRAPH[step].to;
    booking.timeline.push({
      step,
      actor,
      status,
      at: this.now,
      localAt: localStampOf(booking.timezone, this.now),
    });
    const refundAmount = step === 'cancel' ? refundFor(booking, actor, this.now) : 0;
    return this.view(
      Object.assign(booking, {
        status,
        refundAmount,
        cancelReason: reason,
        expiresAt: deadlineFor(status, booking.start, this.now),
      }),
    );
  }

  act =
    (step) =>
    ({ params, body, userId }) => {
      const booking = this.own(params.id, userId);
      const side = booking.guestId === userId ? 'guest' : 'host';
      if (!STATUS_GRAPH[step].by.includes(side)) refuse('forbidden');
      return mayTake(step, side, booking, this.now)
        ? this.step(booking, step, side, body?.reason)
        : refuse('invalid_transition');
    };

  book = ({ body, headers: { 'idempotency-key': key }, userId: guestId }) => {
    const repeat =
      key && this.bookings.find((booking) => booking.key === key && booking.guestId === guestId);
    if (repeat) return this.view(repeat);
    const space = this.space(body.spaceId);
    if (space.hostId === guestId) refuse('own_space');
    if (body.termsVersion !== VERSION || body.contractVersion !== VERSION) refuse('legal_outdated');
    const offer = this.offer(space.id, body);
    const [start, end, cleaningEnd] = ['start', 'end', 'cleaningEnd'].map((name) =>
      instantOf(offer.slot[name]),
    );
    const booking = {
      ...space,
      ...body,
      ...offer,
      id: randomUUID(),
      threadId: randomUUID(),
      key,
      guestId,
      guest: personOf(guestId),
      spaceTitle: space.title,
      spacePhoto: null,
      shiftName: offer.slot.shiftName,
      start,
      end,
      cleaningEnd,
      timeline: [],
      paymentIntentId: null,
      paidAt: null,
      earned: 0,
      upcoming: 0,
      seriesId: null,
      series: null,
      acceptedAt: this.now,
      createdAt: this.now,
    };
    this.bookings.push(booking);
    return this.step(booking, space.instantBook ? 'hold' : 'request', 'guest');
  };

  search = ({ query }) => {
    const results = this.spaces.flatMap((space) => {
      const window = query.from && {
        start: readInstant(space.timezone, query.from),
        end: readInstant(space.timezone, query.to),
      };
      const slot = window && freeSlotInside(this.agenda(space.id), query, window, this.now);
      const matches =
        distanceKm(query, space) <= query.radius &&
        space.specialty === (query.specialty ?? space.specialty) &&
        (!query.unit || basePrice(space, query.unit)) &&
        (!window || slot);
      return matches
        ? {
            ...space,
            distanceKm: distanceKm(query, space),
            slot: slot && viewOfSlot(space.timezone, slot),
          }
        : [];
    });
    return wholeList(results.sort((a, b) => a.distanceKm - b.distanceKm));
  };

  handlers = {
    'GET /spaces': this.search,
    'GET /spaces/:id': ({ params }) => this.space(params.id),
    'GET /spaces/:id/slots': ({ params, query }) => {
      const zone = this.space(params.id).timezone;
      return {
        slots: listSlots(
          this.agenda(params.id),
          query,
          rangeOfDates(zone, { fromDate: query.date, toDate: query.date }),
          this.now,
        ).map((slot) => viewOfSlot(zone, slot)),
      };
    },
    'GET /spaces/:id/calendar': ({
      params,
      query: { month = monthOfDate(this.space(params.id).today), ...kind },
    }) => ({
      month,
      days: summarizeDates(this.agenda(params.id), kind, datesOfMonth(month), this.now),
    }),
    'GET /spaces/:id/quote': ({ params, query }) => this.offer(params.id, query),
    'GET /legal/:kind': ({ params }) => ({
      ...params,
      version: VERSION,
      language: 'en',
      body: '# Rules\n\nBe kind.',
      publishedAt: this.now,
    }),
    'POST /bookings': this.book,
    'GET /bookings/:id': ({ params, userId }) => this.view(this.own(params.id, userId)),
    'POST /bookings/:id/accept': this.act('accept'),
    'POST /bookings/:id/decline': this.act('decline'),
    'POST /bookings/:id/cancel': this.act('cancel'),
    'GET /favorites': ({ userId }) => wholeList(this.saved(userId).map(this.space)),
    'GET /me/favorite-ids': ({ userId }) => wholeList(this.saved(userId)),
    'PUT /favorites/:spaceId': ({ params, userId }) =>
      this.saved(userId).includes(this.space(params.spaceId).id) ||
      this.favorites.unshift({ ...params, userId }),
    'DELETE /favorites/:spaceId': ({ params, userId }) =>
      (this.favorites = this.favorites.filter(
        (favorite) => favorite.userId !== userId || favorite.spaceId !== params.spaceId,
      )),
  };
}
