import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/chrome/Screen';
import { BalanceRow } from '../../components/earnings/EarningsReport';
import { Card, Group } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { KeyRound, Wallet } from '../../components/ui/icons';
import { PagedList } from '../../components/ui/PagedList';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { useEarnings, usePayoutKey, usePayouts } from '../../hooks/earnings';
import { deviceStamp } from '../../i18n/formats';
import { useWords } from '../../i18n/use-words';

export default function Payouts(): ReactNode {
  const { t, f } = useWords();
  const key = usePayoutKey().data;
  const balance = useEarnings(undefined).data?.balance;
  const header = (
    <View className="gap-5 pb-2">
      <Group>
        {key !== undefined && (
          <Row
            icon={KeyRound}
            title={t('payouts.key')}
            detail={key ? `${t(`payouts.kind.${key.kind}`)} · ${key.masked}` : t('payouts.noKey')}
            onPress={() => router.push('/host/payout-key')}
          />
        )}
        {balance !== undefined && <BalanceRow balance={balance} />}
      </Group>
      <Text variant="heading">{t('payouts.history')}</Text>
    </View>
  );
  return (
    <Screen title={t('payouts.title')} fixed>
      <PagedList
        query={usePayouts()}
        header={header}
        empty={<EmptyState icon={Wallet} title={t('payouts.none')} body={t('payouts.noneBody')} />}
      >
        {({ amount, reference, paidAt }) => (
          <Card className="px-4">
            <Row title={f.date(deviceStamp(new Date(paidAt)), 'withYear')} detail={reference}>
              <Text variant="heading" color="good">
                {f.money(amount)}
              </Text>
            </Row>
          </Card>
        )}
      </PagedList>
    </Screen>
  );
}
