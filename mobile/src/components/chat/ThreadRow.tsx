import type { Thread } from '@saleta/core/contracts/chat';
import { updateHeadline } from '@saleta/core/wording/booking-updates';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { unreadIn } from '../../hooks/threads';
import { useWords } from '../../i18n/use-words';
import { Avatar } from '../ui/Avatar';
import { Count } from '../ui/Badge';
import { CARD } from '../ui/Card';
import { Hint, Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

export function ThreadRow({ thread }: { thread: Thread }): ReactNode {
  const { f, language } = useWords();
  const { lastMessage } = thread;
  const unread = unreadIn(thread);
  return (
    <Touch
      role="link"
      onPress={() => router.push(`/threads/${thread.id}`)}
      className={`${CARD} flex-row items-center gap-3 p-3`}
    >
      <Avatar person={thread.other} size={48} />
      <View className="flex-1">
        <View className="flex-row items-baseline gap-2">
          <Text variant="heading" numberOfLines={1} className="flex-1">
            {f.name(thread.other)}
          </Text>
          <Hint variant="caption">{f.recently(thread.lastMessageAt)}</Hint>
        </View>
        <Text variant="tag" color="accent" numberOfLines={1}>
          {thread.spaceTitle}
        </Text>
        <View className="flex-row items-center gap-2 pt-0.5">
          <Text
            variant={unread > 0 ? 'label' : 'detail'}
            color={unread > 0 ? 'ink' : 'muted'}
            numberOfLines={1}
            className="flex-1"
          >
            {lastMessage?.update ? updateHeadline(lastMessage.update, language) : lastMessage?.body}
          </Text>
          <Count value={unread} />
        </View>
      </View>
    </Touch>
  );
}
