import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LoadedScreen } from '../../components/chrome/LoadedScreen';
import { SpaceDetail } from '../../components/spaces/SpaceDetail';
import { useSpace } from '../../hooks/spaces';
import { useWords } from '../../i18n/use-words';
import { pickerStart } from '../../lib/booking-links';

export default function SpaceScreen(): ReactNode {
  const { t } = useWords();
  const params = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title={t('space.title')} query={useSpace(params.id)}>
      {(space) => <SpaceDetail space={space} start={pickerStart.parse(params)} />}
    </LoadedScreen>
  );
}
