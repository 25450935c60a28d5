import { expect, test } from 'vitest';
import { deadlineFor } from '../src/booking/deadlines';
import { hostShare, refundFor } from '../src/booking/refunds';
import { STATUSES, STATUS_GRAPH, mayTake, statusAt } from '../src/booking/status';

const start = new Date('2027-03-02T14:00:00Z');
const confirmed = {
  status: 'confirmed',
  start,
  end: new Date('2027-03-02T16:00:00Z'),
  expiresAt: null,
  total: 11000,
};

test('every status can be reached, and four are final', () => {
  const edges = Object.values(STATUS_GRAPH);
  expect(new Set(edges.map(({ to }) => to))).toEqual(new Set(STATUSES));
  expect(STATUSES.filter((status) => !edges.some(({ from }) => from.includes(status)))).toEqual([
    'declined',
    'cancelled',
    'expired',
    'completed',
  ]);
});

test.each([
  ['guest', '2027-03-01T14:00:00Z', 11000],
  ['guest', '2027-03-01T14:00:01Z', 0],
  ['host', '2027-03-02T13:59:00Z', 11000],
])('a %s who cancels at %s refunds %i', (by, now, refund) => {
  expect(refundFor(confirmed, by, new Date(now))).toBe(refund);
});

test('either side may cancel until the start', () => {
  expect(
    ['guest', 'host'].map((side) => mayTake('cancel', side, confirmed, new Date(start - 1))),
  ).toEqual([true, true]);
  expect(mayTake('cancel', 'guest', confirmed, start)).toBe(false);
});

test('a request expires after 24 hours, or 15 minutes before its start', () => {
  expect(deadlineFor('pending', start, new Date('2027-02-22T12:00:00Z'))).toEqual(
    new Date('2027-02-23T12:00:00Z'),
  );
  expect(deadlineFor('pending', start, new Date('2027-03-02T12:00:00Z'))).toEqual(
    new Date('2027-03-02T13:45:00Z'),
  );
});

test('statuses go by the clock', () => {
  const hold = { ...confirmed, status: 'awaiting_payment', expiresAt: new Date(1000) };
  expect([
    statusAt(hold, new Date(999)),
    statusAt(hold, new Date(1000)),
    statusAt(confirmed, confirmed.end),
  ]).toEqual(['awaiting_payment', 'expired', 'completed']);
});

test.each([
  ['confirmed', start, 0, { earned: 0, upcoming: 10000 }],
  ['completed', start, 0, { earned: 10000, upcoming: 0 }],
  ['cancelled', start, 0, { earned: 10000, upcoming: 0 }],
  ['cancelled', start, 11000, { earned: 0, upcoming: 0 }],
  ['cancelled', null, 0, { earned: 0, upcoming: 0 }],
])(
  "the host's share when %s, paid at %s and refunded %i",
  (status, paidAt, refundAmount, share) => {
    expect(hostShare({ status, paidAt, refundAmount, subtotal: 10000 })).toEqual(share);
  },
);
