import type { Message } from '@saleta/core/contracts/chat';
import { updateText } from '@saleta/core/wording/booking-updates';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Unsent } from '../../hooks/outbox';
import { deviceStamp } from '../../i18n/formats';
import { useWords } from '../../i18n/use-words';
import { useUserId } from '../../stores/session';
import { Icon } from '../ui/Icon';
import { CalendarClock, ChevronRight } from '../ui/icons';
import { Hint, Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

function Bubble({
  own,
  body,
  children,
}: {
  own: boolean;
  body: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className={`gap-0.5 py-1.5 ${own ? 'items-end' : 'items-start'}`}>
      <View
        className={`max-w-[85%] rounded-card border px-3.5 py-2.5 ${own ? 'rounded-br-md border-brand bg-brand' : 'rounded-bl-md border-line bg-card'}`}
      >
        <Text selectable color={own ? 'white' : 'ink'}>
          {body}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function MessageBubble({ message }: { message: Message }): ReactNode {
  const { f, language } = useWords();
  const own = useUserId() === message.senderId;
  const time = <Hint variant="caption">{f.stamp(deviceStamp(new Date(message.createdAt)))}</Hint>;
  if (!message.update)
    return (
      <Bubble own={own} body={message.body}>
        {time}
      </Bubble>
    );
  return (
    <Touch
      role="link"
      onPress={() => router.push(`/bookings/${message.bookingId}`)}
      className="my-1.5 flex-row items-center gap-3 rounded-input border border-line p-3"
    >
      <Icon of={CalendarClock} color="accent" />
      <View className="flex-1">
        <Text variant="detail">{updateText(message.update, language)}</Text>
        {time}
      </View>
      <Icon of={ChevronRight} size={18} />
    </Touch>
  );
}

export function UnsentBubble({
  message: { body, failed },
  onRetry,
}: {
  message: Unsent;
  onRetry: () => void;
}): ReactNode {
  const { t } = useWords();
  return (
    <Touch disabled={!failed} onPress={onRetry}>
      <Bubble own body={body}>
        <Text variant="tag" color={failed ? 'danger' : 'muted'}>
          {t(failed ? 'chat.notSent' : 'chat.sending')}
        </Text>
      </Bubble>
    </Touch>
  );
}
