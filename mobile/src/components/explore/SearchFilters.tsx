import { UNITS } from '@saleta/core/contracts/schedule';
import { SPECIALTIES } from '@saleta/core/contracts/spaces';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { Exploring } from '../../hooks/explore';
import { useWords } from '../../i18n/use-words';
import { SPECIALTY_ICONS } from '../spaces/catalog';
import { Chip, ChipStrip } from '../ui/Chip';
import { CalendarDays } from '../ui/icons';
import { WhenSheet } from './WhenSheet';

export function SearchFilters({ search: { specialty, unit, when }, change }: Exploring): ReactNode {
  const { t, f } = useWords();
  const [choosingTime, setChoosingTime] = useState(false);
  const time = when?.from ? ` · ${when.from} · ${f.duration((when.hours ?? 1) * 60)}` : '';
  return (
    <View className="gap-2 pb-3">
      <ChipStrip>
        {SPECIALTIES.map((option) => (
          <Chip
            key={option}
            icon={SPECIALTY_ICONS[option]}
            label={t(`specialty.${option}`)}
            selected={option === specialty}
            onPress={() => change({ specialty: option === specialty ? undefined : option })}
          />
        ))}
      </ChipStrip>
      <ChipStrip>
        <Chip
          icon={CalendarDays}
          label={when ? f.date(when.date) + time : t('explore.anyDate')}
          active={Boolean(when)}
          onPress={() => setChoosingTime(true)}
        />
        {UNITS.map((option) => (
          <Chip
            key={option}
            label={t(`unit.${option}`)}
            selected={option === unit}
            onPress={() => change({ unit: option === unit ? undefined : option })}
          />
        ))}
      </ChipStrip>
      {choosingTime && (
        <WhenSheet
          when={when}
          hourly={(unit ?? 'hour') === 'hour'}
          onChoose={(chosen) => change({ when: chosen })}
          onClose={() => setChoosingTime(false)}
        />
      )}
    </View>
  );
}
