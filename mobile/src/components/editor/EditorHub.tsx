import { basePrice, unitsOnSale } from '@saleta/core/pricing/price';
import type { PublishNeed } from '@saleta/core/publishing';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { usePublishSpace } from '../../hooks/spaces';
import { useWords } from '../../i18n/use-words';
import { Screen } from '../chrome/Screen';
import { toast } from '../chrome/Toast';
import { Photo } from '../spaces/Photo';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Group } from '../ui/Card';
import type { Glyph } from '../ui/Icon';
import { CalendarOff, Clock, Images, MapPin, Pencil, Tag } from '../ui/icons';
import { Row } from '../ui/Row';
import { Hint } from '../ui/Text';
import type { EditorProps } from './editor-screen';
import { SpaceActions } from './SpaceActions';
import { SpaceStatusBadge } from './SpaceStatusBadge';

/** The parts of a space, which double as the checklist of what publishing still needs. */
export function EditorHub({ space }: EditorProps): ReactNode {
  const { t, f } = useWords();
  const publish = usePublishSpace();
  const { id, missing } = space;
  const parts: {
    path: string;
    icon: Glyph;
    title: string;
    needs: PublishNeed[];
    summary?: string;
  }[] = [
    {
      path: 'details',
      icon: Pencil,
      title: t('editor.details'),
      needs: ['title'],
      summary: `${t(`specialty.${space.specialty}`)} · ${t('space.capacity', { count: space.capacity })}`,
    },
    {
      path: 'location',
      icon: MapPin,
      title: t('space.location'),
      needs: ['location'],
      summary: space.address,
    },
    {
      path: 'photos',
      icon: Images,
      title: t('editor.photos'),
      needs: ['photos'],
      summary: t('editor.photoCount', { count: space.photos.length }),
    },
    {
      path: 'hours',
      icon: Clock,
      title: t('editor.hours'),
      needs: ['openingHours'],
      summary: f.weekdays([...new Set(space.openingHours.map(({ weekday }) => weekday))]),
    },
    {
      path: 'prices',
      icon: Tag,
      title: t('editor.prices'),
      needs: ['price', 'shifts'],
      summary: unitsOnSale(space)
        .map((unit) => `${f.price(basePrice(space, unit) ?? 0)} ${t(`perUnit.${unit}`)}`)
        .join(' · '),
    },
    { path: 'closures', icon: CalendarOff, title: t('editor.closures'), needs: [] },
  ];
  const footer = space.status !== 'published' && (
    <>
      {missing.length > 0 && (
        <Hint className="text-center">{t('editor.stepsLeft', { count: missing.length })}</Hint>
      )}
      <Button
        label={t('editor.publish')}
        disabled={missing.length > 0}
        needsNetwork
        onPress={() => publish({ params: { id } }).then(() => toast(t('editor.publishedToast')))}
      />
    </>
  );

  return (
    <Screen
      title={f.title(space)}
      actions={<SpaceStatusBadge status={space.status} />}
      footer={footer}
    >
      {space.photos.length > 0 && (
        <Photo photo={space.photos[0]} className="aspect-[5/2] w-full rounded-card" />
      )}
      <Group>
        {parts.map(({ path, icon, title, needs, summary }) => {
          const need = needs.find((candidate) => missing.includes(candidate));
          return (
            <Row
              key={path}
              icon={icon}
              title={title}
              detail={need ? t(`editor.need.${need}`) : summary}
              onPress={() => router.push(`/host/spaces/${id}/${path}`)}
            >
              {need && <Badge tone="warn" label={t('editor.toDo')} />}
            </Row>
          );
        })}
      </Group>
      <SpaceActions space={space} />
    </Screen>
  );
}
