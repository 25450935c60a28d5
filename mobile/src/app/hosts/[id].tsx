import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '../../components/chrome/Screen';
import { HostProfile } from '../../components/spaces/HostProfile';
import { Loaded } from '../../components/ui/Loaded';
import { useHostCard } from '../../hooks/spaces';
import { useWords } from '../../i18n/use-words';

export default function HostScreen(): ReactNode {
  const { t } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('space.host')}>
      <Loaded query={useHostCard(id)}>{(host) => <HostProfile host={host} />}</Loaded>
    </Screen>
  );
}
