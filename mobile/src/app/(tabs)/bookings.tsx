import { TABS, type Tab } from '@saleta/core/booking/status';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { BookingList } from '../../components/bookings/BookingList';
import { Screen } from '../../components/chrome/Screen';
import { ExploreButton } from '../../components/explore/ExploreButton';
import { EmptyState } from '../../components/ui/EmptyState';
import { CalendarDays } from '../../components/ui/icons';
import { Segmented } from '../../components/ui/Segmented';
import { useWords } from '../../i18n/use-words';

export default function MyBookings(): ReactNode {
  const { t } = useWords();
  const [tab, setTab] = useState<Tab>('upcoming');
  return (
    <Screen title={t('bookings.title')} fixed>
      <View className="px-5 pb-3">
        <Segmented
          options={TABS}
          value={tab}
          labelOf={(option) => t(`bookings.tab.${option}`)}
          onChange={setTab}
        />
      </View>
      <BookingList
        filter={{ tab }}
        empty={
          <EmptyState
            icon={CalendarDays}
            title={t('bookings.none')}
            body={t(`bookings.noneBody.${tab}`)}
          >
            <ExploreButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
