import type { ReactNode } from 'react';
import { ThreadRow } from '../../components/chat/ThreadRow';
import { Screen } from '../../components/chrome/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { MessageCircle } from '../../components/ui/icons';
import { PagedList } from '../../components/ui/PagedList';
import { useThreads } from '../../hooks/threads';
import { useWords } from '../../i18n/use-words';

export default function Inbox(): ReactNode {
  const { t } = useWords();
  return (
    <Screen title={t('tabs.inbox')} fixed>
      <PagedList
        query={useThreads()}
        empty={<EmptyState icon={MessageCircle} title={t('chat.none')} body={t('chat.noneBody')} />}
      >
        {(thread) => <ThreadRow thread={thread} />}
      </PagedList>
    </Screen>
  );
}
