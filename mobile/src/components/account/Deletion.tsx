import { type DeletionCheck, accountApi } from '@saleta/core/contracts/account';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useDeleteAccount } from '../../hooks/account';
import { useSchemaForm } from '../../hooks/form';
import { useWords } from '../../i18n/use-words';
import { BookingLinks } from '../bookings/BookingRow';
import { ConfirmSheet } from '../chrome/ConfirmSheet';
import { Screen } from '../chrome/Screen';
import { toast } from '../chrome/Toast';
import { Button } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import { Check, X } from '../ui/icons';
import { Notice } from '../ui/Notice';
import { Fact } from '../ui/Row';
import { AS, TextField } from '../ui/TextField';

export function Deletion({ bookings, owed, needsPayoutKey }: DeletionCheck): ReactNode {
  const { t, f } = useWords();
  const remove = useDeleteAccount();
  const [confirming, setConfirming] = useState(false);
  const form = useSchemaForm(accountApi.remove.body, { password: '' });
  const submit = form.submit(
    async (body) => {
      await remove({ body });
      toast(t('deletion.done'));
      router.dismissTo('/');
    },
    { wrong_password: 'password' },
  );

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <Button
          kind="danger"
          label={t('deletion.title')}
          needsNetwork
          disabled={bookings.length > 0 || needsPayoutKey}
          onPress={() => setConfirming(true)}
        />
      }
    >
      {bookings.length > 0 && (
        <Notice tone="warn" title={t('deletion.blocked')} text={t('deletion.blockedBody')}>
          <BookingLinks bookings={bookings} />
        </Notice>
      )}
      {needsPayoutKey && (
        <Notice
          tone="warn"
          title={t('deletion.needsKey', { amount: f.money(owed) })}
          text={t('deletion.needsKeyBody')}
        >
          <Button
            kind="secondary"
            label={t('deletion.addKey')}
            onPress={() => router.push('/host/payout-key')}
          />
        </Notice>
      )}
      <Section title={t('deletion.erased')}>
        <Card>
          {(['profile', 'spaces', 'holds'] as const).map((item) => (
            <Fact key={item} icon={X} color="ink">
              {t(`deletion.${item}`)}
            </Fact>
          ))}
        </Card>
      </Section>
      <Section title={t('deletion.kept')}>
        <Card>
          {(['amounts', 'messages'] as const).map((item) => (
            <Fact key={item} icon={Check} color="ink">
              {t(`deletion.${item}`)}
            </Fact>
          ))}
          {owed > 0 && (
            <Fact icon={Check} color="ink">
              {t('deletion.owed', { amount: f.money(owed) })}
            </Fact>
          )}
        </Card>
      </Section>
      {confirming && (
        <ConfirmSheet
          title={t('deletion.confirmTitle')}
          body={t('deletion.confirmBody')}
          confirmLabel={t('deletion.confirm')}
          needsNetwork
          onConfirm={submit}
          onClose={() => setConfirming(false)}
        >
          <TextField label={t('auth.password')} {...AS.password} {...form.field('password')} />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
