import type { ReactNode } from 'react';
import { Deletion } from '../../components/account/Deletion';
import { LoadedScreen } from '../../components/chrome/LoadedScreen';
import { useDeletionCheck } from '../../hooks/account';
import { useWords } from '../../i18n/use-words';

export default function DeleteAccount(): ReactNode {
  const { t } = useWords();
  return (
    <LoadedScreen title={t('deletion.title')} query={useDeletionCheck()}>
      {(check) => <Deletion {...check} />}
    </LoadedScreen>
  );
}
