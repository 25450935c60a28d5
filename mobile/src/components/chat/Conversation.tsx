import type { Message, Thread } from '@saleta/core/contracts/chat';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../hooks/messages';
import { type Unsent, useOutbox } from '../../hooks/outbox';
import { useMarkRead } from '../../hooks/threads';
import { useWords } from '../../i18n/use-words';
import { spaceLink } from '../../lib/booking-links';
import { PAGE_PADDING } from '../../theme/tokens';
import { Screen } from '../chrome/Screen';
import { Button, IconButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { DoorOpen, MessageCircle } from '../ui/icons';
import { Unloaded } from '../ui/Loaded';
import { MessageBubble, UnsentBubble } from './Bubbles';
import { Composer } from './Composer';

export function Conversation({ thread }: { thread: Thread }): ReactNode {
  const { t, f } = useWords();
  const list = useRef<FlashListRef<Message | Unsent>>(null);
  const { history, loadEarlier } = useMessages(thread.id);
  const outbox = useOutbox(thread.id);
  useMarkRead(thread);

  const { items = [], nextCursor } = history.data ?? {};
  const entries = [
    ...items,
    ...outbox.unsent.filter(
      ({ clientId }) => !items.some((message) => message.clientId === clientId),
    ),
  ];

  function send(body: string): void {
    outbox.send(body);
    list.current?.scrollToEnd();
  }

  return (
    <Screen
      title={f.name(thread.other)}
      subtitle={thread.spaceTitle}
      fixed
      actions={
        <IconButton
          icon={DoorOpen}
          label={t('chat.viewSpace')}
          onPress={() => router.push(spaceLink(thread.spaceId))}
          className="border border-line bg-card"
        />
      }
      footer={!thread.other.deleted && <Composer onSend={send} />}
    >
      {entries.length === 0 ? (
        <View className="flex-1 px-5">
          {history.data ? (
            <EmptyState icon={MessageCircle} title={t('chat.start')} body={t('chat.startBody')} />
          ) : (
            <Unloaded query={history} height={56} />
          )}
        </View>
      ) : (
        <FlashList
          ref={list}
          data={entries}
          keyExtractor={(entry) => ('id' in entry ? entry.id : entry.clientId)}
          renderItem={({ item }) =>
            'id' in item ? (
              <MessageBubble message={item} />
            ) : (
              <UnsentBubble message={item} onRetry={() => outbox.send(item.body, item.clientId)} />
            )
          }
          ListHeaderComponent={
            nextCursor ? (
              <Button
                kind="link"
                label={t('chat.earlier')}
                needsNetwork
                onPress={() => loadEarlier(nextCursor)}
              />
            ) : null
          }
          maintainVisibleContentPosition={{
            startRenderingFromBottom: true,
            autoscrollToBottomThreshold: 0.3,
          }}
          contentContainerStyle={{ paddingHorizontal: PAGE_PADDING, paddingBottom: 8 }}
        />
      )}
    </Screen>
  );
}
