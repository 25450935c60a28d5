import { PIX_KINDS } from '@saleta/core/brazil/pix';
import { earningsApi } from '@saleta/core/contracts/earnings';
import type { ReactNode } from 'react';
import { OnceConfirmed } from '../../components/account/CodeForm';
import { FormScreen } from '../../components/chrome/FormScreen';
import { Chip, Chips } from '../../components/ui/Chip';
import { Field } from '../../components/ui/Field';
import { Notice } from '../../components/ui/Notice';
import { AS, TextField } from '../../components/ui/TextField';
import { usePayoutKey, useSetPayoutKey } from '../../hooks/earnings';
import { useSchemaForm } from '../../hooks/form';
import { useWords } from '../../i18n/use-words';

export default function PayoutKey(): ReactNode {
  const { t } = useWords();
  const current = usePayoutKey().data;
  const save = useSetPayoutKey();
  const form = useSchemaForm(earningsApi.setPayoutKey.body, {
    kind: current?.kind ?? 'cpf',
    key: '',
    password: '',
  });
  const kind = form.field('kind');
  return (
    <OnceConfirmed title={t('payouts.key')}>
      <FormScreen
        title={t('payouts.key')}
        form={form}
        onSave={(body) => save({ body })}
        under={{ wrong_password: 'password' }}
      >
        {current && <Notice text={t('payouts.current', { key: current.masked })} />}
        <Field label={t('payouts.kindLabel')}>
          <Chips>
            {PIX_KINDS.map((option) => (
              <Chip
                key={option}
                label={t(`payouts.kind.${option}`)}
                selected={option === kind.value}
                onPress={() => kind.onChange(option)}
              />
            ))}
          </Chips>
        </Field>
        <TextField
          label={t('payouts.key')}
          {...AS[kind.value]}
          autoComplete="off"
          {...form.field('key')}
        />
        <TextField
          label={t('auth.password')}
          hint={t('payouts.notice')}
          {...AS.password}
          {...form.field('password')}
        />
      </FormScreen>
    </OnceConfirmed>
  );
}
