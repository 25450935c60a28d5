import { authApi } from '@saleta/core/contracts/auth';
import { type ReactNode, useState } from 'react';
import { useConfirmReset, useRequestReset, useSignIn } from '../../hooks/auth';
import { useSchemaForm } from '../../hooks/form';
import { useWords } from '../../i18n/use-words';
import { Sheet } from '../chrome/Sheet';
import { toast } from '../chrome/Toast';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { AS, TextField } from '../ui/TextField';

function NewPassword({ email }: { email: string }): ReactNode {
  const { t } = useWords();
  const request = useRequestReset();
  const confirm = useConfirmReset();
  const signIn = useSignIn();
  const form = useSchemaForm(authApi.confirmReset.body, { email, code: '', password: '' });
  const submit = form.submit((body) => confirm({ body }).then(() => signIn({ body })), {
    invalid_code: 'code',
  });
  return (
    <>
      <Text color="muted">{t('auth.resetSent', { email })}</Text>
      <TextField label={t('auth.code')} {...AS.code} {...form.field('code')} />
      <TextField
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        {...AS.newPassword}
        {...form.field('password')}
        onSubmit={submit}
      />
      <Button label={t('auth.resetAndSignIn')} needsNetwork onPress={submit} />
      <Button
        kind="link"
        label={t('auth.resend')}
        onPress={() => request({ body: { email } }).then(() => toast(t('auth.codeSent')))}
      />
    </>
  );
}

export function ResetSheet({ email, onClose }: { email: string; onClose: () => void }): ReactNode {
  const { t } = useWords();
  const request = useRequestReset();
  const [sentTo, setSentTo] = useState<string>();
  const form = useSchemaForm(authApi.requestReset.body, { email });
  const submit = form.submit((body) => request({ body }).then(() => setSentTo(body.email)), {
    rate_limited: 'email',
  });
  return (
    <Sheet title={t('auth.resetTitle')} onClose={onClose} dirty={sentTo !== undefined}>
      {sentTo ? (
        <NewPassword email={sentTo} />
      ) : (
        <>
          <TextField
            label={t('auth.email')}
            {...AS.email}
            {...form.field('email')}
            onSubmit={submit}
          />
          <Button label={t('auth.sendCode')} needsNetwork onPress={submit} />
        </>
      )}
    </Sheet>
  );
}
