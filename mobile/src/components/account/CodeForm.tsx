import { accountApi } from '@saleta/core/contracts/account';
import type { ReactNode } from 'react';
import { useMe, useResendCode, useVerifyEmail } from '../../hooks/account';
import { useSchemaForm } from '../../hooks/form';
import { useWords } from '../../i18n/use-words';
import { LoadedScreen } from '../chrome/LoadedScreen';
import { Screen } from '../chrome/Screen';
import { toast } from '../chrome/Toast';
import { Button } from '../ui/Button';
import { Mail } from '../ui/icons';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { AS, TextField } from '../ui/TextField';

interface Props {
  email: string;
  onDone?: () => void;
}

/** Takes the code that proves an address. */
export function CodeForm({
  email,
  onResend,
  onDone,
}: Props & { onResend: () => Promise<void> }): ReactNode {
  const { t } = useWords();
  const verify = useVerifyEmail();
  const form = useSchemaForm(accountApi.verifyEmail.body, { code: '' });
  const submit = form.submit(
    async (body) => {
      await verify({ body });
      toast(t('account.emailConfirmed'));
      onDone?.();
    },
    { invalid_code: 'code' },
  );
  return (
    <>
      <Text color="muted">{t('account.enterCode', { email })}</Text>
      <TextField label={t('auth.code')} {...AS.code} {...form.field('code')} onSubmit={submit} />
      <Button label={t('account.confirm')} needsNetwork onPress={submit} />
      <Button
        kind="link"
        label={t('auth.resend')}
        onPress={() => onResend().then(() => toast(t('auth.codeSent')))}
      />
    </>
  );
}

export function ConfirmEmail(props: Props): ReactNode {
  const resend = useResendCode();
  return <CodeForm {...props} onResend={() => resend({})} />;
}

/** A screen that waits for the address to be proved, and takes the code in the meantime. */
export function OnceConfirmed({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useWords();
  return (
    <LoadedScreen title={title} query={useMe()}>
      {({ email, emailVerified }) =>
        emailVerified ? (
          children
        ) : (
          <Screen title={title}>
            <Notice
              icon={Mail}
              title={t('account.confirmEmail')}
              text={t('account.confirmEmailBody')}
            />
            <ConfirmEmail email={email} />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}
