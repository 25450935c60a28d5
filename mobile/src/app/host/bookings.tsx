import { bookingsApi } from '@saleta/core/contracts/bookings';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { BookingList } from '../../components/bookings/BookingList';
import { Screen } from '../../components/chrome/Screen';
import { BookingFilters, type HostFilter } from '../../components/hosting/BookingFilters';
import { EmptyState } from '../../components/ui/EmptyState';
import { CalendarDays } from '../../components/ui/icons';
import { useWords } from '../../i18n/use-words';

const fromAddress = bookingsApi.list.query
  .pick({ spaceId: true, tab: true, month: true, figure: true })
  .catch({});

export default function HostBookings(): ReactNode {
  const { t } = useWords();
  const [filter, setFilter] = useState<HostFilter>(fromAddress.parse(useLocalSearchParams()));
  const narrowed = Object.values(filter).some(Boolean);
  return (
    <Screen title={t(filter.figure ? `earnings.figure.${filter.figure}` : 'tabs.bookings')} fixed>
      <BookingFilters
        filter={filter}
        onChange={(changes) => setFilter({ ...filter, ...changes })}
      />
      <BookingList
        filter={{ ...filter, role: 'host' }}
        empty={
          <EmptyState
            icon={CalendarDays}
            title={t(narrowed ? 'hostBookings.noneMatch' : 'bookings.none')}
            body={t(narrowed ? 'hostBookings.noneMatchBody' : 'dashboard.nothingNext')}
          />
        }
      />
    </Screen>
  );
}
