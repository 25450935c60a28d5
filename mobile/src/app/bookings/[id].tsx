import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BookingDetail } from '../../components/bookings/BookingDetail';
import { LoadedScreen } from '../../components/chrome/LoadedScreen';
import { useBooking } from '../../hooks/bookings';
import { useWords } from '../../i18n/use-words';

export default function BookingScreen(): ReactNode {
  const { t } = useWords();
  const { id, pay } = useLocalSearchParams<{ id: string; pay?: string }>();
  return (
    <LoadedScreen title={t('booking.title')} query={useBooking(id)}>
      {(booking) => <BookingDetail key={booking.id} booking={booking} payNow={pay !== undefined} />}
    </LoadedScreen>
  );
}
