import { z } from 'zod';
import { booking } from './bookings';
import { block } from './closures';
import { endpoint } from './endpoint';
import { cents, date, month } from './fields';

const segment = z.object({
  kind: z.enum(['booking', 'hold', 'cleaning', 'block', 'closed', 'free']),
  start: z.number().describe('Minutes of the local day'),
  end: z.number(),
  bookingId: z.string().optional(),
  guestName: z.string().optional(),
  block: block.optional(),
});
export type Segment = z.output<typeof segment>;

const lane = z.object({
  spaceId: z.string(),
  title: z.string(),
  timezone: z.string(),
  utcOffset: z.number(),
  segments: z.array(segment),
});
export type Lane = z.output<typeof lane>;

const hostDay = z.object({
  date: z.string(),
  bookedMinutes: z.number(),
  away: z.boolean(),
  holiday: z.string().optional(),
});
export type HostDay = z.output<typeof hostDay>;

const dashboard = z.object({
  date: z.string(),
  earned: cents,
  upcoming: cents,
  occupancy: z.number(),
  requestCount: z.number(),
  requests: z.array(booking).describe('The most urgent first. A series appears once'),
  today: z.array(booking),
  moreToday: z.boolean().describe('Whether today has more bookings than those given'),
  next: z.array(booking),
  checklist: z.object({
    profile: z.boolean(),
    space: z.boolean(),
    business: z.boolean(),
    payoutKey: z.boolean(),
  }),
});
export type Dashboard = z.output<typeof dashboard>;

export const hostingApi = {
  dashboard: endpoint({
    method: 'GET',
    path: '/me/dashboard',
    access: 'user',
    summary: "This month's figures, open requests and the next bookings",
    reply: dashboard,
  }),
  month: endpoint({
    method: 'GET',
    path: '/me/calendar',
    access: 'user',
    summary: "Booked time per date across the host's spaces",
    query: z.object({ month: month.optional() }),
    reply: z.object({ today: z.string(), month: z.string(), days: z.array(hostDay) }),
  }),
  day: endpoint({
    method: 'GET',
    path: '/me/calendar/:date',
    access: 'user',
    summary: "One date's timeline, a lane per space",
    params: z.object({ date }),
    reply: z.object({ lanes: z.array(lane) }),
  }),
};
