import type { Space } from '@saleta/core/contracts/spaces';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { usePicking } from '../../hooks/picker';
import { useOpenThread } from '../../hooks/threads';
import { useWords } from '../../i18n/use-words';
import type { PickerStart } from '../../lib/booking-links';
import { useUserId } from '../../stores/session';
import { Screen } from '../chrome/Screen';
import { useIfSignedIn } from '../chrome/SignedInOnly';
import { SpaceMap } from '../map/SpaceMap';
import { PickerSheet } from '../picker/PickerSheet';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import {
  CircleCheck,
  Clock,
  MapPin,
  MessageCircle,
  Pencil,
  Sparkles,
  Users,
  Zap,
} from '../ui/icons';
import { Fact, Row } from '../ui/Row';
import { Hint, Text } from '../ui/Text';
import { FavoriteButton } from './FavoriteButton';
import { useHeadlinePrice } from './headline-price';
import { PhotoCarousel } from './PhotoCarousel';
import { FacilitiesSection, HoursSection, PricesSection } from './SpaceSections';

interface Props {
  space: Space;
  start: PickerStart;
}

/** Holds the picker's choices, so its first answer is ready when it opens and Back from Review finds them. */
function BookingBar({ space, start }: Props): ReactNode {
  const { t } = useWords();
  const picking = usePicking(space, start);
  const { amount, per } = useHeadlinePrice(picking.kind.unit)(space);
  const [open, setOpen] = useState(start.pick !== undefined);
  return (
    <View className="flex-row items-center gap-4">
      <View>
        <Text variant="title">{amount}</Text>
        <Hint variant="caption">{per}</Hint>
      </View>
      <Button className="flex-1" label={t('space.check')} onPress={() => setOpen(true)} />
      {open && <PickerSheet space={space} picking={picking} onClose={() => setOpen(false)} />}
    </View>
  );
}

export function SpaceDetail({ space, start }: Props): ReactNode {
  const { t, f } = useWords();
  const ifSignedIn = useIfSignedIn();
  const openThread = useOpenThread();
  const own = useUserId() === space.hostId;
  const { lat, lng } = space;
  const messageHost = async (): Promise<void> =>
    router.push(`/threads/${(await openThread({ body: { spaceId: space.id } })).id}`);

  return (
    <Screen
      title={t(space.specialty === 'other' ? 'space.title' : `specialty.${space.specialty}`)}
      actions={<FavoriteButton space={space} />}
      footer={
        own ? (
          <Button
            kind="secondary"
            icon={Pencil}
            label={t('space.edit')}
            onPress={() => router.dismissTo(`/host/spaces/${space.id}`)}
          />
        ) : (
          <BookingBar space={space} start={start} />
        )
      }
    >
      {space.photos.length > 0 && <PhotoCarousel photos={space.photos} />}
      <View className="gap-2">
        <Text variant="display" role="heading" aria-level={2}>
          {f.title(space)}
        </Text>
        <Fact icon={Users}>{t('space.capacity', { count: space.capacity })}</Fact>
        <Fact icon={space.instantBook ? Zap : Clock}>
          {t(space.instantBook ? 'space.instant' : 'space.byRequest')}
        </Fact>
        <Fact icon={Sparkles}>
          {space.cleaningMinutes > 0
            ? t('space.cleaning', { duration: f.duration(space.cleaningMinutes) })
            : t('space.noCleaning')}
        </Fact>
        <Fact icon={CircleCheck}>{t('space.freeCancellation')}</Fact>
      </View>
      <PricesSection space={space} />
      {space.description !== '' && (
        <Section title={t('space.about')}>
          <Text color="muted">{space.description}</Text>
        </Section>
      )}
      <FacilitiesSection facilities={space.facilities} />
      <HoursSection space={space} />
      <Section title={t('space.location')}>
        {space.address !== '' && <Fact icon={MapPin}>{space.address}</Fact>}
        {lat !== null && lng !== null && (
          <SpaceMap
            still
            className="h-48 rounded-card border"
            label={t('space.location')}
            area={{ lat, lng, radiusKm: 1.2 }}
            pin={{ lat, lng }}
          />
        )}
      </Section>
      <Section title={t('space.host')}>
        <Card className={own ? 'px-4' : 'px-4 pb-4'}>
          <Row
            lead={<Avatar person={space.host} />}
            title={f.name(space.host)}
            detail={t('space.hostLink')}
            onPress={() => router.push(`/hosts/${space.hostId}`)}
          />
          {!own && (
            <Button
              kind="secondary"
              icon={MessageCircle}
              label={t('space.message')}
              needsNetwork
              onPress={ifSignedIn(messageHost)}
            />
          )}
        </Card>
      </Section>
    </Screen>
  );
}
