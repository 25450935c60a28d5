import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type PickerStart, spaceLink } from '../../lib/booking-links';
import { Group } from '../ui/Card';
import { Row } from '../ui/Row';
import { type Listed, useHeadlinePrice } from './headline-price';
import { Thumbnail } from './Photo';

export function SpaceRows({ spaces, start }: { spaces: Listed[]; start?: PickerStart }): ReactNode {
  const priceOf = useHeadlinePrice(start?.unit);
  return (
    <Group>
      {spaces.map((space) => {
        const { amount, per } = priceOf(space);
        return (
          <Row
            key={space.id}
            lead={<Thumbnail photo={space.photos[0]} />}
            title={space.title}
            detail={`${amount} ${per}`}
            onPress={() => router.push(spaceLink(space.id, start))}
          />
        );
      })}
    </Group>
  );
}
