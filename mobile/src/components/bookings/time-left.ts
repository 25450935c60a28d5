import type { Booking } from '@saleta/core/contracts/bookings';
import { useSecondsLeft } from '../../hooks/countdown';
import { useWords } from '../../i18n/use-words';

/** A hold's time left, in words. Its last hour counts down by the second. */
export function useTimeLeft(booking: Booking): string {
  const { t, f } = useWords();
  const seconds = useSecondsLeft(booking);
  const minutes = Math.floor(seconds / 60);
  return t('booking.left', {
    time:
      minutes >= 60 ? f.duration(minutes) : `${minutes}:${String(seconds % 60).padStart(2, '0')}`,
  });
}
