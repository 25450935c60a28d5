import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/use-words';
import { type PickerStart, spaceLink } from '../../lib/booking-links';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Zap } from '../ui/icons';
import { Row } from '../ui/Row';
import { Hint, Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { FavoriteButton } from './FavoriteButton';
import { type Listed, useHeadlinePrice } from './headline-price';
import { Photo, Thumbnail } from './Photo';

export function SpaceTile({ space, start }: { space: Listed; start?: PickerStart }): ReactNode {
  const { t, f } = useWords();
  const { amount, per } = useHeadlinePrice(start?.unit)(space);

  if (space.status !== 'published') {
    return (
      <Card className="px-3">
        <Row lead={<Thumbnail photo={null} />} title={f.title(space)} detail={t('space.takenDown')}>
          <FavoriteButton space={space} />
        </Row>
      </Card>
    );
  }

  const facts = [
    t(`specialty.${space.specialty}`),
    t('space.capacity', { count: space.capacity }),
    space.distanceKm !== undefined && f.distance(space.distanceKm),
  ];
  return (
    <Card className="overflow-hidden">
      <Touch
        role="link"
        onPress={() =>
          router.push(spaceLink(space.id, { ...start, unit: space.slot?.unit ?? start?.unit }))
        }
      >
        <Photo photo={space.photos[0]} className="aspect-[16/10] w-full" />
        <View className="gap-0.5 px-4 py-3">
          <Text variant="heading" numberOfLines={2}>
            {space.title}
          </Text>
          <Hint numberOfLines={1}>{facts.filter(Boolean).join(' · ')}</Hint>
          <View className="flex-row flex-wrap items-baseline gap-x-1.5 pt-1">
            <Text variant="title">{amount}</Text>
            <Hint>{per}</Hint>
          </View>
        </View>
        {space.instantBook && (
          <View className="absolute left-3 top-3 flex-row items-center gap-1 rounded-full bg-card px-2.5 py-1.5">
            <Icon of={Zap} size={13} color="accent" filled />
            <Text variant="tag">{t('space.instant')}</Text>
          </View>
        )}
      </Touch>
      <View className="absolute right-2.5 top-2.5">
        <FavoriteButton space={space} />
      </View>
    </Card>
  );
}
