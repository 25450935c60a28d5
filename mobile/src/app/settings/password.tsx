import { accountApi } from '@saleta/core/contracts/account';
import type { ReactNode } from 'react';
import { FormScreen } from '../../components/chrome/FormScreen';
import { Notice } from '../../components/ui/Notice';
import { AS, TextField } from '../../components/ui/TextField';
import { useChangePassword } from '../../hooks/account';
import { useSchemaForm } from '../../hooks/form';
import { useWords } from '../../i18n/use-words';

export default function ChangePassword(): ReactNode {
  const { t } = useWords();
  const change = useChangePassword();
  const form = useSchemaForm(accountApi.changePassword.body, {
    currentPassword: '',
    newPassword: '',
  });
  return (
    <FormScreen
      title={t('account.changePassword')}
      form={form}
      onSave={(body) => change({ body })}
      under={{ wrong_password: 'currentPassword' }}
    >
      <TextField
        label={t('auth.currentPassword')}
        {...AS.password}
        {...form.field('currentPassword')}
      />
      <TextField
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        {...AS.newPassword}
        {...form.field('newPassword')}
      />
      <Notice text={t('account.changePasswordBody')} />
    </FormScreen>
  );
}
