import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMe, useSwitchMode } from '../../hooks/account';
import { useWords } from '../../i18n/use-words';
import { SHADOWS } from '../../theme/tokens';
import { Avatar } from '../ui/Avatar';
import { CARD, Group } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { ArrowLeftRight, Building2, KeyRound, Mail, TreePalm, Wallet } from '../ui/icons';
import { Loaded } from '../ui/Loaded';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

export function PersonCard(): ReactNode {
  const { t, f } = useWords();
  return (
    <Loaded query={useMe()} rows={1} height={82}>
      {(me) => (
        <Group>
          <Row
            lead={<Avatar person={me} size={56} />}
            title={f.name(me)}
            detail={me.email}
            onPress={() => router.push('/settings/profile')}
          />
          {!me.emailVerified && (
            <Row
              icon={Mail}
              title={t('account.confirmEmail')}
              detail={t('account.confirmEmailBody')}
              onPress={() => router.push('/settings/confirm-email')}
            />
          )}
        </Group>
      )}
    </Loaded>
  );
}

export function ModeSwitch({ hosting }: { hosting: boolean }): ReactNode {
  const { t } = useWords();
  const switchMode = useSwitchMode();
  async function change(): Promise<void> {
    await switchMode(hosting ? 'guest' : 'host');
    router.navigate(hosting ? '/' : '/dashboard');
  }
  return (
    <Group>
      <Row
        icon={ArrowLeftRight}
        title={t(hosting ? 'account.toGuest' : 'account.toHost')}
        detail={t(hosting ? 'account.toGuestBody' : 'account.toHostBody')}
        onPress={change}
      />
    </Group>
  );
}

const TILES = [
  { icon: Wallet, label: 'earnings.title', href: '/host/earnings' },
  { icon: KeyRound, label: 'payouts.title', href: '/host/payouts' },
  { icon: Building2, label: 'business.title', href: '/host/business' },
  { icon: TreePalm, label: 'away.title', href: '/host/away' },
] as const;

export function HostTiles(): ReactNode {
  const { t } = useWords();
  return (
    <View className="flex-row flex-wrap gap-3">
      {TILES.map(({ icon, label, href }) => (
        <Touch
          key={href}
          onPress={() => router.push(href)}
          className={`${CARD} grow basis-[40%] gap-3 p-4`}
          style={SHADOWS.card}
        >
          <IconTile of={icon} />
          <Text variant="heading">{t(label)}</Text>
        </Touch>
      ))}
    </View>
  );
}
