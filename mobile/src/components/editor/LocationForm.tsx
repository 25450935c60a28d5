import { type Place, certainPlace, isExact } from '@saleta/core/contracts/search';
import { spaceFields } from '@saleta/core/contracts/spaces';
import { type Point, distanceKm } from '@saleta/core/geo';
import { type ReactNode, useState } from 'react';
import { useMe } from '../../hooks/account';
import { useSchemaForm } from '../../hooks/form';
import { useGeocoded, usePlaceSuggestions } from '../../hooks/places';
import { SAO_PAULO } from '../../hooks/search';
import { useUpdateSpace } from '../../hooks/spaces';
import { useWords } from '../../i18n/use-words';
import { devicePosition } from '../../lib/position';
import { FormScreen } from '../chrome/FormScreen';
import { toast } from '../chrome/Toast';
import { PlaceRows, regionOf } from '../explore/PlaceRows';
import type { Area } from '../map/map-props';
import { SpaceMap } from '../map/SpaceMap';
import { Button } from '../ui/Button';
import { LocateFixed } from '../ui/icons';
import { Notice } from '../ui/Notice';
import { Hint } from '../ui/Text';
import { TextField } from '../ui/TextField';
import type { EditorProps } from './editor-screen';
import { ZoneRow } from './ZoneRow';

const schema = spaceFields.pick({ lat: true, lng: true }).extend({
  address: spaceFields.shape.address.min(1),
  timezone: spaceFields.shape.timezone.nullable(),
});

const REACH_KM = { address: 0.3, street: 0.5, district: 1.5, city: 6 };
const around = ({ lat, lng }: Point, radiusKm: number): Area => ({ lat, lng, radiusKm });

export function LocationForm({ space }: EditorProps): ReactNode {
  const { t } = useWords();
  const update = useUpdateSpace();
  // The form holds only a pin that the host places here.
  const form = useSchemaForm(schema, {
    address: space.address,
    lat: null,
    lng: null,
    timezone: null,
  });
  const { address, lat, lng } = form.values;
  const [settled, setSettled] = useState<{ address: string; at?: Point }>({
    address: space.address,
  });
  const found = usePlaceSuggestions(address === settled.address ? '' : address).data;
  const home = useGeocoded(useMe().data?.city).data?.[0] ?? SAO_PAULO;

  const best = found?.[0];
  const placed = lat !== null && lng !== null ? { lat, lng } : undefined;
  const stored =
    space.lat !== null && space.lng !== null ? { lat: space.lat, lng: space.lng } : undefined;
  const pin = placed ?? certainPlace(found ?? []) ?? stored;
  const known = settled.at ?? stored;
  const stillAround =
    known && best && !isExact(best) && distanceKm(known, best) < REACH_KM[best.precision] * 4;
  const area =
    best && !stillAround
      ? around(best, REACH_KM[best.precision])
      : known
        ? around(known, REACH_KM.address)
        : around(home, REACH_KM.city);

  function place(point: Point): void {
    form.field('lat').onChange(point.lat);
    form.field('lng').onChange(point.lng);
  }
  function settleOn(at: Point, text: string): void {
    place(at);
    form.field('address').onChange(text);
    setSettled({ address: text, at });
  }
  async function placeHere(): Promise<void> {
    const position = await devicePosition('exact');
    if (position) settleOn(position, address);
    else toast(t('explore.noLocation'), 'danger');
  }
  const choose = (street: Place): void => settleOn(street, `${street.name}, ${regionOf(street)}`);

  return (
    <FormScreen
      title={t('space.location')}
      subtitle={space.title}
      form={form}
      onSave={(saved) =>
        update({
          params: { id: space.id },
          body: { address: saved.address, timezone: saved.timezone ?? undefined, ...placed },
        })
      }
    >
      <TextField
        label={t('location.address')}
        hint={t('location.addressHint')}
        autoComplete="street-address"
        autoCorrect={false}
        {...form.field('address')}
      />
      <PlaceRows places={found?.filter(isExact).slice(0, 3) ?? []} onPress={choose} />
      {found && !(best && isExact(best)) && (
        <Notice
          tone={placed ? 'info' : 'warn'}
          text={best ? t('location.onlyArea', { place: best.name }) : t('location.unknown')}
        />
      )}
      <SpaceMap
        className="h-72 rounded-card border"
        label={t('location.pin')}
        area={area}
        pin={pin && { lat: pin.lat, lng: pin.lng }}
        onPinMove={place}
      />
      <Hint>{t(pin ? 'location.dragPin' : 'location.noPin')}</Hint>
      <Button
        kind="secondary"
        icon={LocateFixed}
        label={t('location.usePosition')}
        onPress={placeHere}
      />
      <ZoneRow
        current={pin === stored && stored ? space.timezone : null}
        {...form.field('timezone')}
      />
    </FormScreen>
  );
}
