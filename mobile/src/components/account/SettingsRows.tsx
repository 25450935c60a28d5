import { THEMES } from '@saleta/core/contracts/account';
import { LANGUAGES, type Language } from '@saleta/core/wording/language';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useExportData, useSetAppearance } from '../../hooks/account';
import { useWords } from '../../i18n/use-words';
import { usePreferences } from '../../stores/preferences';
import { ChoiceSheet } from '../chrome/ChoiceSheet';
import { Group, Section } from '../ui/Card';
import { Bell, Download, Languages, Lock, Mail, Moon, Smartphone, Trash2 } from '../ui/icons';
import { Row } from '../ui/Row';

const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', 'pt-BR': 'Português (Brasil)' };

export function PreferenceRows({ signedIn }: { signedIn: boolean }): ReactNode {
  const { t, language } = useWords();
  const theme = usePreferences((state) => state.theme);
  const set = useSetAppearance();
  const [open, setOpen] = useState<'language' | 'theme'>();
  const close = (): void => setOpen(undefined);
  return (
    <Section title={t('account.preferences')}>
      <Group>
        {signedIn && (
          <Row
            icon={Bell}
            title={t('notifications.title')}
            onPress={() => router.push('/settings/notifications')}
          />
        )}
        <Row
          icon={Languages}
          title={t('account.language')}
          detail={LANGUAGE_NAMES[language]}
          onPress={() => setOpen('language')}
        />
        <Row
          icon={Moon}
          title={t('account.theme')}
          detail={t(`account.themes.${theme}`)}
          onPress={() => setOpen('theme')}
        />
      </Group>
      {open === 'language' && (
        <ChoiceSheet
          title={t('account.language')}
          options={LANGUAGES}
          value={language}
          labelOf={(option) => LANGUAGE_NAMES[option]}
          onChoose={(option) => set({ language: option })}
          onClose={close}
        />
      )}
      {open === 'theme' && (
        <ChoiceSheet
          title={t('account.theme')}
          options={THEMES}
          value={theme}
          labelOf={(option) => t(`account.themes.${option}`)}
          onChoose={(option) => set({ theme: option })}
          onClose={close}
        />
      )}
    </Section>
  );
}

export function SecurityRows(): ReactNode {
  const { t } = useWords();
  return (
    <Section title={t('account.security')}>
      <Group>
        <Row
          icon={Mail}
          title={t('account.changeEmail')}
          onPress={() => router.push('/settings/email')}
        />
        <Row
          icon={Lock}
          title={t('account.changePassword')}
          onPress={() => router.push('/settings/password')}
        />
        <Row
          icon={Smartphone}
          title={t('account.devices')}
          onPress={() => router.push('/settings/devices')}
        />
        <Row icon={Download} title={t('account.download')} onPress={useExportData()} />
        <Row
          icon={Trash2}
          danger
          title={t('deletion.title')}
          onPress={() => router.push('/settings/delete')}
        />
      </Group>
    </Section>
  );
}
