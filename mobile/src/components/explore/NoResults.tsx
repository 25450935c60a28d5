import { distanceKm } from '@saleta/core/geo';
import { LIMITS } from '@saleta/core/limits';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Exploring } from '../../hooks/explore';
import { useBusiestCities } from '../../hooks/places';
import { useWords } from '../../i18n/use-words';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { MapPin, Search } from '../ui/icons';
import { Hint } from '../ui/Text';

export function NoResults({
  search: { centre, radius, specialty, unit, when },
  change,
}: Exploring): ReactNode {
  const { t } = useWords();
  const km = LIMITS.maxRadiusKm;
  const elsewhere =
    useBusiestCities().data?.filter((city) => centre && distanceKm(centre, city) > radius) ?? [];
  return (
    <EmptyState icon={Search} title={t('explore.none')}>
      {(specialty ?? unit ?? when) && (
        <Button
          kind="secondary"
          label={t('explore.clear')}
          onPress={() => change({ specialty: undefined, unit: undefined, when: undefined })}
        />
      )}
      {elsewhere.length > 0 && <Hint>{t('explore.cities')}</Hint>}
      <View className="flex-row flex-wrap justify-center gap-2">
        {elsewhere.map(({ name, lat, lng }) => (
          <Chip
            key={name}
            icon={MapPin}
            label={name}
            onPress={() => change({ centre: { name, lat, lng } })}
          />
        ))}
      </View>
      {radius < km && (
        <Button
          kind="link"
          label={t('explore.widen', { km })}
          onPress={() => change({ radius: km })}
        />
      )}
    </EmptyState>
  );
}
