import { LEGAL_KINDS } from '@saleta/core/contracts/legal';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { HostTiles, ModeSwitch, PersonCard } from '../../components/account/AccountCards';
import { PreferenceRows, SecurityRows } from '../../components/account/SettingsRows';
import { Screen } from '../../components/chrome/Screen';
import { SignInInvitation } from '../../components/chrome/SignedInOnly';
import { Button } from '../../components/ui/Button';
import { Group, Section } from '../../components/ui/Card';
import { FileText, LogOut } from '../../components/ui/icons';
import { Row } from '../../components/ui/Row';
import { Hint } from '../../components/ui/Text';
import { signOut } from '../../hooks/auth';
import { useWords } from '../../i18n/use-words';
import { usePreferences } from '../../stores/preferences';
import { useUserId } from '../../stores/session';

export default function Account(): ReactNode {
  const { t } = useWords();
  const signedIn = useUserId() !== undefined;
  const hosting = usePreferences((state) => state.mode) === 'host';
  return (
    <Screen key={String(signedIn)} title={t(hosting ? 'tabs.account' : 'tabs.profile')}>
      {signedIn ? <PersonCard /> : <SignInInvitation href="/sign-in?then=explore" />}
      {hosting && <HostTiles />}
      {signedIn && <ModeSwitch hosting={hosting} />}
      <PreferenceRows signedIn={signedIn} />
      {signedIn && <SecurityRows />}
      <Section title={t('account.about')}>
        <Group>
          {LEGAL_KINDS.map((kind) => (
            <Row
              key={kind}
              icon={FileText}
              title={t(`legal.${kind}`)}
              onPress={() => router.push(`/legal/${kind}`)}
            />
          ))}
        </Group>
      </Section>
      {signedIn && (
        <Button kind="secondary" icon={LogOut} label={t('account.signOut')} onPress={signOut} />
      )}
      <Hint variant="caption" className="text-center">
        {t('account.credits')}
      </Hint>
    </Screen>
  );
}
