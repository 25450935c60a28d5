import type { Place } from '@saleta/core/contracts/search';
import type { ReactNode } from 'react';
import { Group } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { MapPin } from '../ui/icons';
import { Row } from '../ui/Row';

export const regionOf = ({ city, state }: Place): string =>
  [city, state].filter(Boolean).join(', ');

export function PlaceRows({
  places,
  onPress,
}: {
  places: Place[];
  onPress: (place: Place) => void;
}): ReactNode {
  return (
    <Group>
      {places.map((place) => (
        <Row
          key={[place.name, place.lat, place.lng].join()}
          lead={<Icon of={MapPin} />}
          title={place.name}
          detail={regionOf(place)}
          onPress={() => onPress(place)}
        />
      ))}
    </Group>
  );
}
