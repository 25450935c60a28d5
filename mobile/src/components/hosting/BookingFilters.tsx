import { TABS } from '@saleta/core/booking/status';
import type { BookingFilter } from '@saleta/core/contracts/bookings';
import { monthOfDate } from '@saleta/core/time/calendar';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useMySpaces } from '../../hooks/spaces';
import { deviceToday } from '../../i18n/formats';
import { useWords } from '../../i18n/use-words';
import { ChoiceSheet } from '../chrome/ChoiceSheet';
import { Chip, ChipStrip } from '../ui/Chip';
import { CalendarDays, ChevronDown } from '../ui/icons';
import { MonthHeader } from '../ui/MonthGrid';

export type HostFilter = Pick<BookingFilter, 'spaceId' | 'tab' | 'month' | 'figure'>;

export function BookingFilters({
  filter: { spaceId, tab, month, figure },
  onChange,
}: {
  filter: HostFilter;
  onChange: (changes: HostFilter) => void;
}): ReactNode {
  const { t, f } = useWords();
  const spaces = useMySpaces().data ?? [];
  const [open, setOpen] = useState<'space' | 'status'>();
  const close = (): void => setOpen(undefined);
  const spaceName = (id: string | undefined): string =>
    id
      ? f.title(spaces.find((space) => space.id === id) ?? { title: t('space.title') })
      : t('hostBookings.allSpaces');
  const tabName = (option: HostFilter['tab']): string =>
    t(option ? `bookings.tab.${option}` : 'hostBookings.anyStatus');
  return (
    <View className="gap-1 px-5 pb-2">
      <ChipStrip>
        <Chip
          icon={ChevronDown}
          label={spaceId ? spaceName(spaceId) : t('space.title')}
          active={Boolean(spaceId)}
          onPress={() => setOpen('space')}
        />
        {!figure && (
          <Chip
            icon={ChevronDown}
            label={tab ? tabName(tab) : t('hostBookings.status')}
            active={Boolean(tab)}
            onPress={() => setOpen('status')}
          />
        )}
        <Chip
          icon={CalendarDays}
          label={t('hostBookings.month')}
          selected={Boolean(month)}
          onPress={() => onChange({ month: month ? undefined : monthOfDate(deviceToday()) })}
        />
      </ChipStrip>
      {month !== undefined && (
        <MonthHeader month={month} onMonth={(next) => onChange({ month: next })} />
      )}
      {open === 'space' && (
        <ChoiceSheet
          title={t('space.title')}
          options={[undefined, ...spaces.map(({ id }) => id)]}
          value={spaceId}
          labelOf={spaceName}
          onChoose={(id) => onChange({ spaceId: id })}
          onClose={close}
        />
      )}
      {open === 'status' && (
        <ChoiceSheet
          title={t('hostBookings.status')}
          options={[undefined, ...TABS]}
          value={tab}
          labelOf={tabName}
          onChoose={(option) => onChange({ tab: option })}
          onClose={close}
        />
      )}
    </View>
  );
}
