import type { SlotView } from '@saleta/core/contracts/availability';
import type { Space } from '@saleta/core/contracts/spaces';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Ordering } from '../../hooks/order';
import { useWords } from '../../i18n/use-words';
import { Thumbnail } from '../spaces/Photo';
import { ZoneNote } from '../spaces/ZoneNote';
import { Group } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export interface OfferProps {
  space: Space;
  order: Ordering;
}

export function OfferSummary({
  space,
  slot,
  day,
}: {
  space: Space;
  slot: Pick<SlotView, 'date' | 'localTime' | 'localEndTime' | 'utcOffset'> | undefined;
  day: string;
}): ReactNode {
  const { f } = useWords();
  return (
    <Group>
      <Row
        lead={<Thumbnail photo={space.photos[0]} />}
        title={space.title}
        detail={space.address}
      />
      <View className="gap-1 py-3">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="heading">{day}</Text>
          {slot && (
            <Text variant="heading" color="accent">
              {f.times(slot)}
            </Text>
          )}
        </View>
        {slot && <ZoneNote timezone={space.timezone} {...slot} />}
      </View>
    </Group>
  );
}
