import { formatTaxId } from '@saleta/core/brazil/tax-id';
import {
  BUSINESS_KINDS,
  type Business,
  TAX_ID_OF,
  earningsApi,
} from '@saleta/core/contracts/earnings';
import type { ReactNode } from 'react';
import { useSetBusiness } from '../../hooks/earnings';
import { useSchemaForm } from '../../hooks/form';
import { useWords } from '../../i18n/use-words';
import { FormScreen } from '../chrome/FormScreen';
import { Lock } from '../ui/icons';
import { Fact } from '../ui/Row';
import { Segmented } from '../ui/Segmented';
import { AS, TextField } from '../ui/TextField';

export function BusinessForm({ business }: { business: Business | null }): ReactNode {
  const { t } = useWords();
  const save = useSetBusiness();
  const form = useSchemaForm(
    earningsApi.setBusiness.body,
    business
      ? { ...business, taxId: formatTaxId(business.taxId) }
      : { kind: 'individual', legalName: '', taxId: '' },
  );
  const { kind } = form.values;
  return (
    <FormScreen title={t('business.title')} form={form} onSave={(body) => save({ body })}>
      <Segmented
        options={BUSINESS_KINDS}
        labelOf={(option) => t(`business.${option}`)}
        {...form.field('kind')}
      />
      <TextField
        label={t(`business.name.${kind}`)}
        autoCapitalize="words"
        {...form.field('legalName')}
      />
      <TextField
        label={t(`payouts.kind.${TAX_ID_OF[kind]}`)}
        {...AS[TAX_ID_OF[kind]]}
        {...form.field('taxId')}
      />
      <Fact icon={Lock}>{t('business.private')}</Fact>
    </FormScreen>
  );
}
