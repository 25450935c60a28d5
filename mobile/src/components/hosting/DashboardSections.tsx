import type { Dashboard } from '@saleta/core/contracts/hosting';
import type { SpaceCard } from '@saleta/core/contracts/spaces';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWords } from '../../i18n/use-words';
import { BookingRows } from '../bookings/BookingRow';
import { SpaceStatusBadge } from '../editor/SpaceStatusBadge';
import { Thumbnail } from '../spaces/Photo';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card, Group, Section } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Circle, CircleCheck, DoorOpen, Plus } from '../ui/icons';
import { Row } from '../ui/Row';

export function FirstSpace(): ReactNode {
  const { t } = useWords();
  return (
    <Card className="">
      <EmptyState icon={DoorOpen} title={t('dashboard.welcome')} body={t('dashboard.welcomeBody')}>
        <Button
          icon={Plus}
          label={t('dashboard.firstSpace')}
          onPress={() => router.push('/host/spaces/new')}
        />
      </EmptyState>
    </Card>
  );
}

export function SetupChecklist({
  checklist,
  draftId = 'new',
}: Pick<Dashboard, 'checklist'> & { draftId?: string }): ReactNode {
  const { t } = useWords();
  if (Object.values(checklist).every(Boolean)) return null;
  const steps = [
    ['profile', '/settings/profile'],
    ['space', `/host/spaces/${draftId}`],
    ['business', '/host/business'],
    ['payoutKey', '/host/payout-key'],
  ] as const;
  return (
    <Section
      title={t('dashboard.checklist')}
      hint={checklist.space ? undefined : t('dashboard.checklistHint')}
    >
      <Group>
        {steps.map(([step, href]) => (
          <Row
            key={step}
            title={t(`dashboard.step.${step}`)}
            lead={
              <Icon
                of={checklist[step] ? CircleCheck : Circle}
                color={checklist[step] ? 'good' : 'outline'}
                size={24}
              />
            }
            onPress={checklist[step] ? undefined : () => router.push(href)}
          >
            {checklist[step] && <Badge tone="good" label={t('common.done')} />}
          </Row>
        ))}
      </Group>
    </Section>
  );
}

function TheRest({ tab }: { tab: 'pending' | 'upcoming' }): ReactNode {
  const { t } = useWords();
  return (
    <Button
      kind="link"
      label={t('common.showMore')}
      onPress={() => router.push(`/host/bookings?tab=${tab}`)}
    />
  );
}

export function Agenda({ requests, requestCount, today, moreToday, next }: Dashboard): ReactNode {
  const { t } = useWords();
  return (
    <>
      {requestCount > 0 && (
        <Section
          title={t('dashboard.requests')}
          aside={<Badge tone="warn" label={t('dashboard.pending', { count: requestCount })} />}
        >
          <BookingRows bookings={requests} />
          {requestCount > requests.length && <TheRest tab="pending" />}
        </Section>
      )}
      <Section
        title={t('common.today')}
        hint={today.length === 0 ? t('dashboard.nothingToday') : undefined}
      >
        <BookingRows bookings={today} />
        {moreToday && <TheRest tab="upcoming" />}
      </Section>
      <Section
        title={t('bookings.tab.upcoming')}
        hint={next.length === 0 ? t('dashboard.nothingNext') : undefined}
        aside={
          <Button
            kind="link"
            label={t('common.seeAll')}
            onPress={() => router.push('/host/bookings')}
          />
        }
      >
        <BookingRows bookings={next} />
      </Section>
    </>
  );
}

export function MySpaces({ spaces }: { spaces: SpaceCard[] }): ReactNode {
  const { t, f } = useWords();
  return (
    <Section title={t('dashboard.spaces')}>
      <Group>
        {spaces.map((space) => (
          <Row
            key={space.id}
            lead={<Thumbnail photo={space.photos[0]} />}
            title={f.title(space)}
            onPress={() => router.push(`/host/spaces/${space.id}`)}
          >
            <SpaceStatusBadge status={space.status} />
          </Row>
        ))}
      </Group>
    </Section>
  );
}
