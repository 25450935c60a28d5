import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '../components/chrome/Screen';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { DoorOpen } from '../components/ui/icons';
import { useWords } from '../i18n/use-words';

export default function NotFound(): ReactNode {
  const { t } = useWords();
  return (
    <Screen title="Saleta">
      <EmptyState icon={DoorOpen} title={t('common.notFound')}>
        <Button label={t('common.goHome')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
