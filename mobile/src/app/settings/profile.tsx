import type { ReactNode } from 'react';
import { ProfileForm } from '../../components/account/ProfileForm';
import { LoadedScreen } from '../../components/chrome/LoadedScreen';
import { useMe } from '../../hooks/account';
import { useWords } from '../../i18n/use-words';

export default function Profile(): ReactNode {
  const { t } = useWords();
  return (
    <LoadedScreen title={t('account.editProfile')} query={useMe()}>
      {(me) => <ProfileForm me={me} />}
    </LoadedScreen>
  );
}
