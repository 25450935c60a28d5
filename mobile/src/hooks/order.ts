import { sumOf, toggled } from '@saleta/core/collections';
import type { Quote, SeriesDate } from '@saleta/core/contracts/availability';
import type { Booking } from '@saleta/core/contracts/bookings';
import type { LegalDoc } from '@saleta/core/contracts/legal';
import { type Problem, isProblem } from '@saleta/core/problem';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { randomKey } from '../lib/random-key';
import { type Choice, type Repeat, useQuote, useSeriesPreview } from './availability';
import { useCreateBooking, useCreateSeries } from './bookings';
import { useLegalDoc } from './legal';

export interface Ordering {
  quote: UseQueryResult<Quote>;
  preview: UseQueryResult<{ dates: SeriesDate[] }>;
  /** The dates of a series that are ticked. */
  chosenDates: SeriesDate[];
  toggleDate: (date: SeriesDate) => void;
  total: number;
  legal: UseQueryResult<LegalDoc>[];
  isAccepted: (doc: LegalDoc) => boolean;
  toggleAccepted: (doc: LegalDoc) => void;
  ready: boolean;
  /** Why the last try changed nothing. The offer on screen is then the new one. */
  refusal: Problem | undefined;
  /** Gives the booking, or a series' first, or null after a refusal. */
  place: () => Promise<Booking | null>;
}

const nameOf = ({ kind, version }: LegalDoc): string => `${kind} ${version}`;

/** What Review shows and sends, for one date or a series. */
export function useOrder(choice: Choice, repeat: Repeat | null): Ordering {
  const quote = useQuote(repeat ? null : choice);
  const preview = useSeriesPreview(repeat && { ...choice, ...repeat });
  const terms = useLegalDoc('terms');
  const contract = useLegalDoc('rental_contract');
  const createBooking = useCreateBooking();
  const createSeries = useCreateSeries();
  const [accepted, setAccepted] = useState<string[]>([]);
  const [flipped, setFlipped] = useState<string[]>([]);
  const [refusal, setRefusal] = useState<Problem>();
  // The same order keeps its key, so trying again after a lost reply can't book twice.
  const keys = useRef<Record<string, string>>({});

  // A holiday on which the space opens starts unticked.
  const chosenDates =
    preview.data?.dates.filter(
      (date) => date.available && Boolean(date.holiday) === flipped.includes(date.start),
    ) ?? [];
  const offered: Pick<SeriesDate, 'start' | 'end' | 'total'>[] = repeat
    ? chosenDates
    : quote.data && !quote.error
      ? [quote.data]
      : [];
  const total = sumOf(offered, (date) => date.total);
  const isAccepted = (doc: LegalDoc): boolean => accepted.includes(nameOf(doc));

  async function send(termsVersion: string, contractVersion: string): Promise<Booking | null> {
    const body = {
      ...choice,
      termsVersion,
      contractVersion,
      expectedTotal: total,
      expectedEnd: offered[0]?.end,
    };
    const starts = offered.map((date) => date.start);
    const headers = {
      'idempotency-key': (keys.current[JSON.stringify([choice, starts])] ??= randomKey()),
    };
    if (!repeat) return createBooking({ headers, body });
    return (
      (await createSeries({ headers, body: { ...body, starts, everyWeeks: repeat.everyWeeks } }))
        .bookings[0] ?? null
    );
  }

  async function place(): Promise<Booking | null> {
    try {
      return await send(terms.data?.version ?? '', contract.data?.version ?? '');
    } catch (error) {
      if (!isProblem(error, 'slot_taken', 'price_changed', 'legal_outdated')) throw error;
      await Promise.all(
        [repeat ? preview : quote, terms, contract].map((query) => query.refetch()),
      );
      if (error.code === 'price_changed') setAccepted([]);
      setRefusal(error);
      return null;
    }
  }

  return {
    quote,
    preview,
    chosenDates,
    total,
    isAccepted,
    refusal,
    place,
    legal: [terms, contract],
    toggleDate: ({ start }) => setFlipped(toggled(flipped, start)),
    toggleAccepted: (doc) => setAccepted(toggled(accepted, nameOf(doc))),
    ready: offered.length > 0 && [terms, contract].every(({ data }) => data && isAccepted(data)),
  };
}
