import { accountApi } from '@saleta/core/contracts/account';
import { type ReactNode, useState } from 'react';
import { CodeForm } from '../../components/account/CodeForm';
import { Screen } from '../../components/chrome/Screen';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { AS, TextField } from '../../components/ui/TextField';
import { useChangeEmail, useMe } from '../../hooks/account';
import { useSchemaForm } from '../../hooks/form';
import { useWords } from '../../i18n/use-words';
import { goBack } from '../../lib/navigation';

export default function ChangeEmail(): ReactNode {
  const { t } = useWords();
  const me = useMe().data;
  const change = useChangeEmail();
  const form = useSchemaForm(accountApi.changeEmail.body, { email: '', password: '' });
  const [asked, setAsked] = useState<typeof form.values>();
  const submit = form.submit((body) => change({ body }).then(() => setAsked(body)), {
    wrong_password: 'password',
    email_taken: 'email',
  });
  return (
    <Screen title={t('account.changeEmail')}>
      {asked ? (
        <CodeForm email={asked.email} onResend={() => change({ body: asked })} onDone={goBack} />
      ) : (
        <>
          {me && <Text color="muted">{t('account.changeEmailBody', { email: me.email })}</Text>}
          <TextField label={t('account.newEmail')} {...AS.email} {...form.field('email')} />
          <TextField
            label={t('auth.password')}
            {...AS.password}
            {...form.field('password')}
            onSubmit={submit}
          />
          <Button label={t('auth.sendCode')} needsNetwork onPress={submit} />
        </>
      )}
    </Screen>
  );
}
