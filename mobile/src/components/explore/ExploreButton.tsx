import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWords } from '../../i18n/use-words';
import { Button } from '../ui/Button';

export function ExploreButton(): ReactNode {
  const { t } = useWords();
  return <Button label={t('explore.action')} onPress={() => router.navigate('/')} />;
}
