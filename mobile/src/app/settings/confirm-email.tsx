import type { ReactNode } from 'react';
import { ConfirmEmail } from '../../components/account/CodeForm';
import { Screen } from '../../components/chrome/Screen';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { useMe } from '../../hooks/account';
import { useWords } from '../../i18n/use-words';
import { goBack } from '../../lib/navigation';

export default function ConfirmEmailScreen(): ReactNode {
  const { t } = useWords();
  return (
    <Screen title={t('account.confirmEmail')}>
      <Loaded query={useMe()}>
        {(me) =>
          me.emailVerified ? (
            <Notice tone="good" title={t('account.emailConfirmed')} text={me.email} />
          ) : (
            <ConfirmEmail email={me.email} onDone={goBack} />
          )
        }
      </Loaded>
    </Screen>
  );
}
