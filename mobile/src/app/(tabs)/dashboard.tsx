import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '../../components/chrome/Screen';
import {
  Agenda,
  FirstSpace,
  MySpaces,
  SetupChecklist,
} from '../../components/hosting/DashboardSections';
import { SummaryCard } from '../../components/hosting/SummaryCard';
import { Loaded } from '../../components/ui/Loaded';
import { useMe } from '../../hooks/account';
import { useDashboard } from '../../hooks/hosting';
import { useMySpaces } from '../../hooks/spaces';
import { useWords } from '../../i18n/use-words';

export default function Dashboard(): ReactNode {
  const { t, f } = useWords();
  const name = useMe().data?.name.replace(/^((dra?|profa?)\.? )?(\S+).*/i, '$1$3');
  const dashboard = useDashboard();
  const spaces = useMySpaces();
  return (
    <Screen
      title={name ? t('dashboard.hello', { name }) : t('tabs.dashboard')}
      subtitle={dashboard.data && f.date(dashboard.data.date, 'long')}
      onRefresh={() => Promise.all([dashboard.refetch(), spaces.refetch()])}
    >
      <Loaded query={dashboard} height={160}>
        {(figures) => (
          <Loaded query={spaces} height={160}>
            {(own) => (
              <>
                {own.length === 0 ? (
                  <FirstSpace />
                ) : (
                  <SummaryCard {...figures} onPress={() => router.push('/host/earnings')} />
                )}
                {!figures.checklist.space && (
                  <SetupChecklist checklist={figures.checklist} draftId={own[0]?.id} />
                )}
                {figures.checklist.space && <Agenda {...figures} />}
                {own.length > 0 && <MySpaces spaces={own} />}
                {figures.checklist.space && <SetupChecklist checklist={figures.checklist} />}
              </>
            )}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
