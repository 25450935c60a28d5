import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Conversation } from '../../components/chat/Conversation';
import { LoadedScreen } from '../../components/chrome/LoadedScreen';
import { useThread } from '../../hooks/threads';
import { useWords } from '../../i18n/use-words';

export default function ThreadScreen(): ReactNode {
  const { t } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title={t('chat.title')} query={useThread(id)}>
      {(thread) => <Conversation thread={thread} />}
    </LoadedScreen>
  );
}
