import { z } from 'zod';
import { uniqueBy } from '../collections';
import { LIMITS } from '../limits';
import { PUBLISH_NEEDS } from '../publishing';
import { fold } from '../text';
import { endpoint } from './endpoint';
import {
  byId,
  cents,
  id,
  latitude,
  line,
  longitude,
  pageOf,
  paging,
  person,
  reports,
  text,
  utc,
} from './fields';
import { hourRules, openingHours, prices, rates } from './schedule';

export const SPECIALTIES = [
  'clinic_room',
  'meeting_room',
  'private_office',
  'coworking_desk',
  'studio',
  'event_room',
  'other',
] as const;
export type Specialty = (typeof SPECIALTIES)[number];
export const specialty = z.enum(SPECIALTIES);

export const SPACE_STATUSES = ['draft', 'published', 'unpublished'] as const;
export type SpaceStatus = (typeof SPACE_STATUSES)[number];

export const PHOTO_SIZES = ['card', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** Where the server serves a photo's storage key. */
export const photoPath = (key: string, size: PhotoSize): string => `/media/${key}?size=${size}`;

/** The zone's name with its usual capitals, or null if there is no such zone. */
function knownZone(typed: string): string | null {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions();
    return timeZone.toLowerCase() === typed.toLowerCase() ? timeZone : typed;
  } catch {
    return null;
  }
}

const withoutRepeats = (names: string[]): string[] =>
  uniqueBy(names, fold).filter((name) => name !== '');

export const facility = line(60);

export const spaceFields = z.object({
  title: line(LIMITS.titleLength).min(1),
  specialty,
  description: text(LIMITS.longTextLength),
  facilities: z.array(facility).max(LIMITS.facilities).transform(withoutRepeats),
  capacity: z.int().min(1).max(LIMITS.maxCapacity),
  instantBook: z.boolean(),
  address: line(LIMITS.addressLength),
  lat: latitude.nullable(),
  lng: longitude.nullable(),
  timezone: line(60)
    .refine((typed) => knownZone(typed) !== null, reports('timezone'))
    .overwrite((typed) => knownZone(typed) ?? typed),
  photos: z.array(id).max(LIMITS.photos).describe('Reorders or removes the uploaded photos'),
  ...prices.shape,
  ...hourRules.shape,
});

const spaceChanges = spaceFields.partial();
export type SpaceChanges = z.output<typeof spaceChanges>;

export const spaceCard = z.object({
  id: z.string(),
  hostId: z.string(),
  status: z.enum(SPACE_STATUSES),
  title: z.string(),
  specialty,
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  timezone: z.string(),
  photos: z.array(z.string()),
  capacity: z.number(),
  instantBook: z.boolean(),
  priceHour: cents.nullable(),
  priceShift: cents.nullable(),
  priceDay: cents.nullable(),
});
export type SpaceCard = z.output<typeof spaceCard>;

const space = spaceCard.extend({
  ...prices.shape,
  ...hourRules.shape,
  description: z.string(),
  facilities: z.array(z.string()),
  geohash: z.string().nullable(),
  currency: z.literal('BRL'),
  ratingCount: z.number(),
  host: person,
  missing: z.array(z.enum(PUBLISH_NEEDS)).describe('What publishing still needs'),
  today: z.string().describe('The date at the space'),
  utcOffset: z.number(),
});
export type Space = z.output<typeof space>;

const hostCard = z.object({
  ...person.shape,
  bio: z.string().nullable(),
  city: z.string().nullable(),
  createdAt: utc,
  response: z
    .object({ rate: z.number(), minutes: z.number().nullable() })
    .nullable()
    .describe('The share of recent requests answered, and the median time taken'),
  spaces: z.array(spaceCard),
});
export type HostCard = z.output<typeof hostCard>;

export const spacesApi = {
  create: endpoint({
    method: 'POST',
    path: '/spaces',
    access: 'user',
    summary: 'Start a draft',
    body: spaceChanges,
    reply: space,
  }),
  get: endpoint({
    method: 'GET',
    path: '/spaces/:id',
    access: 'optional',
    summary: 'One space',
    params: byId,
    reply: space,
  }),
  mine: endpoint({
    method: 'GET',
    path: '/me/spaces',
    access: 'user',
    summary: "All of the host's spaces",
    reply: pageOf(spaceCard),
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/spaces/:id',
    access: 'user',
    summary: 'Edit a space',
    params: byId,
    body: spaceChanges,
    reply: space,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/spaces/:id',
    access: 'user',
    summary: 'Delete a space that has no future bookings',
    params: byId,
  }),
  publish: endpoint({
    method: 'POST',
    path: '/spaces/:id/publish',
    access: 'user',
    summary: 'Publish',
    params: byId,
    reply: space,
  }),
  unpublish: endpoint({
    method: 'POST',
    path: '/spaces/:id/unpublish',
    access: 'user',
    summary: 'Unpublish. Bookings already made stand',
    params: byId,
    reply: space,
  }),
  duplicate: endpoint({
    method: 'POST',
    path: '/spaces/:id/duplicate',
    access: 'user',
    summary: 'Copy a space, photos included, as a draft',
    params: byId,
    reply: space,
  }),
  setHours: endpoint({
    method: 'PUT',
    path: '/spaces/:id/opening-hours',
    access: 'user',
    summary: 'Replace the weekly hours',
    params: byId,
    body: z.object({ hours: openingHours }),
    reply: space,
  }),
  setRates: endpoint({
    method: 'PUT',
    path: '/spaces/:id/rates',
    access: 'user',
    summary: 'Replace the rates',
    params: byId,
    body: z.object({ rates }),
    reply: space,
  }),
  copySettings: endpoint({
    method: 'POST',
    path: '/spaces/:id/copy-settings',
    access: 'user',
    summary: "Copy hours, prices or both to the host's other spaces: to all of them or none",
    params: byId,
    body: z.object({
      spaceIds: z.array(id).min(1).max(LIMITS.spacesPerHost),
      parts: z
        .array(z.enum(['hours', 'prices']))
        .min(1)
        .max(2),
    }),
  }),
  addPhoto: endpoint({
    method: 'POST',
    path: '/spaces/:id/photos',
    access: 'user',
    summary: 'Add a photo',
    params: byId,
    upload: true,
    reply: z.object({ key: z.string(), url: z.string() }),
  }),
  photo: endpoint({
    method: 'GET',
    path: '/media/:key',
    access: 'public',
    summary: 'A photo',
    params: z.object({ key: id }),
    query: z.object({ size: z.enum(PHOTO_SIZES).default('full') }),
    download: 'image/webp',
  }),
  hostCard: endpoint({
    method: 'GET',
    path: '/hosts/:id',
    access: 'public',
    summary: "A host's public card",
    params: byId,
    reply: hostCard,
  }),
};

const bySpace = z.object({ spaceId: id });

export const favoritesApi = {
  list: endpoint({
    method: 'GET',
    path: '/favorites',
    access: 'user',
    summary: 'Saved spaces, newest first. One taken down has the status unpublished',
    query: z.object(paging),
    reply: pageOf(spaceCard),
  }),
  ids: endpoint({
    method: 'GET',
    path: '/me/favorite-ids',
    access: 'user',
    summary: 'The ids of all saved spaces',
    reply: pageOf(z.string()),
  }),
  add: endpoint({
    method: 'PUT',
    path: '/favorites/:spaceId',
    access: 'user',
    summary: 'Save a space',
    params: bySpace,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/favorites/:spaceId',
    access: 'user',
    summary: 'Unsave a space',
    params: bySpace,
  }),
};
