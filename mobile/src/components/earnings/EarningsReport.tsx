import { FIGURES, type Figure } from '@saleta/core/contracts/bookings';
import type { Earnings, Figures } from '@saleta/core/contracts/earnings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShareStatement } from '../../hooks/earnings';
import { useWords } from '../../i18n/use-words';
import { Button } from '../ui/Button';
import { Card, Group, Section } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ChevronRight, Download, Wallet } from '../ui/icons';
import { MonthHeader } from '../ui/MonthGrid';
import { Line, Row } from '../ui/Row';
import { Hint, Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { MonthsChart } from './MonthsChart';

type Scope = { month?: string; spaceId?: string; figure?: Figure };

const openBookings = (params: Scope): void => router.push({ pathname: '/host/bookings', params });

export function BalanceRow({ balance }: { balance: number }): ReactNode {
  const { t, f } = useWords();
  return (
    <Row
      icon={Wallet}
      title={f.money(balance)}
      detail={t('earnings.balance')}
      onPress={() => openBookings({ figure: 'owed' })}
    />
  );
}

/** Four figures and occupancy. Each opens the bookings behind it. */
function FigureCard({
  figures,
  scope,
  title,
}: {
  figures: Figures;
  scope: Scope;
  title?: string;
}): ReactNode {
  const { t, f } = useWords();
  return (
    <Card className="px-4 py-3">
      {title !== undefined && (
        <Text variant="heading" className="py-1">
          {title}
        </Text>
      )}
      <View className="flex-row flex-wrap">
        {FIGURES.map((figure) => (
          <Touch
            key={figure}
            role="link"
            onPress={() => openBookings({ ...scope, figure })}
            className="min-h-11 w-1/2 py-1.5"
          >
            <View className="flex-row items-center">
              <Hint>{t(`earnings.figure.${figure}`)}</Hint>
              <Icon of={ChevronRight} size={14} />
            </View>
            <Text variant={title === undefined ? 'title' : 'label'}>
              {f.money(figures[figure])}
            </Text>
          </Touch>
        ))}
      </View>
      <Touch
        role="link"
        accessibilityHint={t('earnings.occupancyHint')}
        onPress={() => openBookings(scope)}
        className="min-h-11 gap-1.5 py-1.5"
      >
        <Line label={t('earnings.occupancy')} value={f.percent(figures.occupancy)} />
        <View className="h-2 overflow-hidden rounded-full bg-line">
          <View
            className="h-2 rounded-full bg-glow"
            style={{ width: `${figures.occupancy * 100}%` }}
          />
        </View>
      </Touch>
    </Card>
  );
}

export function EarningsReport({
  report,
  onMonth,
}: {
  report: Earnings;
  onMonth: (month: string) => void;
}): ReactNode {
  const { t, f } = useWords();
  const shareStatement = useShareStatement();
  const { month } = report;
  return (
    <>
      <View>
        <MonthHeader month={month} onMonth={onMonth} />
        <FigureCard figures={report} scope={{ month }} />
      </View>
      <Group>
        <BalanceRow balance={report.balance} />
      </Group>
      <Section title={t('earnings.chart')}>
        <MonthsChart report={report} onMonth={onMonth} />
      </Section>
      <Button
        kind="secondary"
        icon={Download}
        label={t('earnings.statement')}
        needsNetwork
        onPress={() => shareStatement(month)}
      />
      {report.spaces.length > 0 && (
        <Section title={t('earnings.bySpace')}>
          {report.spaces.map((space) => (
            <FigureCard
              key={space.spaceId}
              title={f.title(space)}
              figures={space}
              scope={{ month, spaceId: space.spaceId }}
            />
          ))}
        </Section>
      )}
      <Hint variant="caption">{t('earnings.rule')}</Hint>
    </>
  );
}
