import type { HostCard } from '@saleta/core/contracts/spaces';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/use-words';
import { Avatar } from '../ui/Avatar';
import { Card, Section } from '../ui/Card';
import { BadgeCheck, CalendarDays, Clock, MapPin } from '../ui/icons';
import { Fact } from '../ui/Row';
import { Text } from '../ui/Text';
import { SpaceRows } from './SpaceRows';

export function HostProfile({ host }: { host: HostCard }): ReactNode {
  const { t, f } = useWords();
  const { response } = host;
  return (
    <>
      <Card>
        <View className="flex-row items-center gap-4">
          <Avatar person={host} size={72} />
          <Text variant="title" className="flex-1">
            {f.name(host)}
          </Text>
        </View>
        {host.bio !== null && <Text color="muted">{host.bio}</Text>}
        {host.city !== null && <Fact icon={MapPin}>{host.city}</Fact>}
        <Fact icon={CalendarDays}>
          {t('space.memberSince', { month: f.dateInline(host.createdAt, 'month') })}
        </Fact>
        {response && (
          <Fact icon={BadgeCheck}>
            {t('space.responseRate', { rate: f.percent(response.rate) })}
          </Fact>
        )}
        {typeof response?.minutes === 'number' && (
          <Fact icon={Clock}>
            {t('space.responseTime', {
              duration: f.duration(Math.max(1, Math.round(response.minutes))),
            })}
          </Fact>
        )}
      </Card>
      {host.spaces.length > 0 && (
        <Section title={t('space.spaces')}>
          <SpaceRows spaces={host.spaces} />
        </Section>
      )}
    </>
  );
}
