import { type ReactNode, useState } from 'react';
import { Screen } from '../../components/chrome/Screen';
import { EarningsReport } from '../../components/earnings/EarningsReport';
import { Loaded } from '../../components/ui/Loaded';
import { useEarnings } from '../../hooks/earnings';
import { useWords } from '../../i18n/use-words';

export default function Earnings(): ReactNode {
  const { t } = useWords();
  const [month, setMonth] = useState<string>();
  const earnings = useEarnings(month);
  return (
    <Screen title={t('earnings.title')} onRefresh={earnings.refetch}>
      <Loaded query={earnings} height={160}>
        {(report) => <EarningsReport report={report} onMonth={setMonth} />}
      </Loaded>
    </Screen>
  );
}
