import {
  type Booking,
  type BookingFilter,
  type CancelScope,
  type Series,
  bookingsApi,
} from '@saleta/core/contracts/bookings';
import type { Page } from '@saleta/core/contracts/fields';
import {
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
  keepPreviousData,
  useQueryClient,
} from '@tanstack/react-query';
import {
  type Action,
  type Pages,
  itemsOf,
  keyOf,
  useAction,
  usePages,
  useRead,
  useShare,
} from './calls';

/** What a change to any booking makes stale. */
export const AFTER_BOOKING = ['bookings', 'availability', 'hosting', 'search', 'threads'] as const;

const keep = (client: QueryClient, booking: Booking): void =>
  void client.setQueryData(
    keyOf('bookings', bookingsApi.get, { params: { id: booking.id } }),
    booking,
  );

export const useBookings = (query: Partial<BookingFilter>): Pages<Booking> =>
  usePages('bookings', bookingsApi.list, { query });

/** Starts from the booking's row in any list, so it opens at once, and offline too. */
export function useBooking(id: string): UseQueryResult<Booking> {
  const lists = useQueryClient().getQueriesData<InfiniteData<Page<Booking>>>({
    queryKey: ['bookings', bookingsApi.list.path],
  });
  const initialData = (): Booking | undefined =>
    lists
      .flatMap(([, list]) => list?.pages.flatMap(itemsOf) ?? [])
      .find((booking) => booking.id === id);
  return useRead('bookings', bookingsApi.get, { params: { id } }, { initialData, staleTime: 0 });
}

export const useSeries = (id: string): UseQueryResult<Series> =>
  useRead('bookings', bookingsApi.series, { params: { id } });

export function useCancellation(
  id: string,
  scope: CancelScope,
): UseQueryResult<{ count: number; paid: number; refund: number }> {
  return useRead(
    'offer',
    bookingsApi.cancellation,
    { params: { id }, query: { scope } },
    { gcTime: 0, staleTime: 0, placeholderData: keepPreviousData },
  );
}

export const useCreateBooking = (): Action<typeof bookingsApi.create> =>
  useAction(bookingsApi.create, AFTER_BOOKING, keep);
export const useCreateSeries = (): Action<typeof bookingsApi.createSeries> =>
  useAction(bookingsApi.createSeries, AFTER_BOOKING);
export const useAcceptBooking = (): Action<typeof bookingsApi.accept> =>
  useAction(bookingsApi.accept, AFTER_BOOKING, keep);
export const useDeclineBooking = (): Action<typeof bookingsApi.decline> =>
  useAction(bookingsApi.decline, AFTER_BOOKING, keep);
export const useCancelBooking = (): Action<typeof bookingsApi.cancel> =>
  useAction(bookingsApi.cancel, AFTER_BOOKING, keep);

/** Shares a calendar file: of the whole series, if the booking is in one. */
export function useAddToCalendar({ id, seriesId }: Booking): () => Promise<void> {
  const share = useShare(seriesId ? bookingsApi.seriesCalendarFile : bookingsApi.calendarFile);
  return () => share({ params: { id: seriesId ?? id } }, 'saleta.ics');
}
