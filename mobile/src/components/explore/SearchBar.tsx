import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { Exploring } from '../../hooks/explore';
import { useWords } from '../../i18n/use-words';
import { SHADOWS } from '../../theme/tokens';
import { ChoiceSheet } from '../chrome/ChoiceSheet';
import { Icon } from '../ui/Icon';
import { ChevronDown, Search } from '../ui/icons';
import { Hint, Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { PlaceSheet } from './PlaceSheet';

const RADII = ['1', '2', '5', '10', '25', '50'];

export function SearchBar({ search: { centre, radius }, change }: Exploring): ReactNode {
  const { t } = useWords();
  const [open, setOpen] = useState<'place' | 'radius'>();
  const close = (): void => setOpen(undefined);
  const place = centre
    ? (centre.name ?? t(centre.onMap ? 'explore.mapArea' : 'explore.nearMe'))
    : t('explore.locating');
  return (
    <View
      className="flex-row items-center rounded-full border border-line bg-card"
      style={SHADOWS.card}
    >
      <Touch
        aria-label={t('explore.searchPlace', { place })}
        onPress={() => setOpen('place')}
        className="min-h-[52px] flex-1 flex-row items-center gap-3 pl-4"
      >
        <Icon of={Search} color="accent" />
        <Text variant="heading" numberOfLines={1} className="shrink">
          {place}
        </Text>
      </Touch>
      <Touch
        onPress={() => setOpen('radius')}
        className="min-h-[52px] flex-row items-center gap-1 px-4"
      >
        <Hint>{t('explore.within', { km: radius })}</Hint>
        <Icon of={ChevronDown} size={16} />
      </Touch>
      {open === 'place' && (
        <PlaceSheet onClose={close} onChoose={(chosen) => change({ centre: chosen })} />
      )}
      {open === 'radius' && (
        <ChoiceSheet
          title={t('explore.radius')}
          options={RADII}
          value={String(radius)}
          labelOf={(km) => `${km} km`}
          onChoose={(km) => change({ radius: Number(km) })}
          onClose={close}
        />
      )}
    </View>
  );
}
