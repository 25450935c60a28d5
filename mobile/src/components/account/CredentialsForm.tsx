import { authApi } from '@saleta/core/contracts/auth';
import { type ReactNode, useState } from 'react';
import type { z } from 'zod';
import { useSignIn, useSignUp } from '../../hooks/auth';
import { useSchemaForm } from '../../hooks/form';
import { useWords } from '../../i18n/use-words';
import { usePreferences } from '../../stores/preferences';
import { Button } from '../ui/Button';
import { AS, TextField } from '../ui/TextField';
import { ResetSheet } from './ResetSheet';

type Credentials = z.output<typeof authApi.signUp.body>;

export function CredentialsForm({ isNew }: { isNew: boolean }): ReactNode {
  const { t, language } = useWords();
  const theme = usePreferences((state) => state.theme);
  const signIn = useSignIn();
  const signUp = useSignUp();
  const [resetting, setResetting] = useState(false);
  const form = useSchemaForm<Credentials, Credentials>(
    (isNew ? authApi.signUp : authApi.signIn).body,
    { name: '', email: '', password: '' },
  );
  const submit = form.submit(
    (body) => (isNew ? signUp({ body: { ...body, language, theme } }) : signIn({ body })),
    { wrong_credentials: 'password', rate_limited: 'password', email_taken: 'email' },
  );
  return (
    <>
      {isNew && (
        <TextField
          label={t('auth.name')}
          hint={t('auth.nameHint')}
          {...AS.name}
          {...form.field('name')}
        />
      )}
      <TextField label={t('auth.email')} {...AS.email} {...form.field('email')} />
      <TextField
        label={t('auth.password')}
        hint={isNew ? t('auth.passwordHint') : undefined}
        {...(isNew ? AS.newPassword : AS.password)}
        {...form.field('password')}
        onSubmit={submit}
      />
      <Button label={t(isNew ? 'auth.signUp' : 'auth.signIn')} needsNetwork onPress={submit} />
      {!isNew && <Button kind="link" label={t('auth.forgot')} onPress={() => setResetting(true)} />}
      {resetting && <ResetSheet email={form.values.email} onClose={() => setResetting(false)} />}
    </>
  );
}
