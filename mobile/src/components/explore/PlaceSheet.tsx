import { LIMITS } from '@saleta/core/limits';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { useBusiestCities, useGeocode, usePlaceSuggestions } from '../../hooks/places';
import type { Centre } from '../../hooks/search';
import { useWords } from '../../i18n/use-words';
import { devicePosition } from '../../lib/position';
import { Sheet } from '../chrome/Sheet';
import { toast } from '../chrome/Toast';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { LocateFixed } from '../ui/icons';
import { Loaded } from '../ui/Loaded';
import { Hint } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { PlaceRows } from './PlaceRows';

export function PlaceSheet({
  onChoose,
  onClose,
}: {
  onChoose: (centre: Centre) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useWords();
  const [typed, setTyped] = useState('');
  const suggestions = usePlaceSuggestions(typed);
  const cities = useBusiestCities().data ?? [];
  const geocode = useGeocode();

  function choose({ name, lat, lng }: Centre): void {
    onChoose({ name, lat, lng });
    onClose();
  }
  async function chooseBest(): Promise<void> {
    const [best] = (await geocode({ query: { q: typed } })).items;
    if (best) choose(best);
  }
  async function locate(): Promise<void> {
    const position = await devicePosition('rough');
    if (position) choose(position);
    else toast(t('explore.noLocation'), 'danger');
  }

  return (
    <Sheet title={t('explore.where')} onClose={onClose} tall>
      <TextField
        label={t('explore.placeLabel')}
        value={typed}
        onChange={setTyped}
        onSubmit={chooseBest}
        autoFocus={Platform.OS !== 'web'}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.addressLength}
      />
      {typed.trim().length > 1 ? (
        <Loaded query={suggestions} height={56}>
          {(places) =>
            places.length === 0 ? (
              <Hint>{t('explore.noPlaces')}</Hint>
            ) : (
              <PlaceRows places={places} onPress={choose} />
            )
          }
        </Loaded>
      ) : (
        <>
          <Button
            kind="secondary"
            icon={LocateFixed}
            label={t('explore.useLocation')}
            onPress={locate}
          />
          {cities.length > 0 && (
            <Section title={t('explore.cities')}>
              <PlaceRows places={cities} onPress={choose} />
            </Section>
          )}
        </>
      )}
    </Sheet>
  );
}
