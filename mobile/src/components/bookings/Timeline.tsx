import type { Booking } from '@saleta/core/contracts/bookings';
import { updateHeadline } from '@saleta/core/wording/booking-updates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/use-words';
import { Card, Section } from '../ui/Card';
import { Hint, Text } from '../ui/Text';

/** Each step, in the words of its system message. */
export function Timeline({ booking: { timeline } }: { booking: Booking }): ReactNode {
  const { t, f, language } = useWords();
  return (
    <Section title={t('booking.timeline')}>
      <Card className="px-4 pt-4">
        {timeline.map((entry, index) => {
          const last = index === timeline.length - 1;
          return (
            <View key={entry.step} className="flex-row gap-3">
              <View className="items-center pt-1">
                <View className={`h-3 w-3 rounded-full ${last ? 'bg-glow' : 'bg-outline'}`} />
                {!last && <View className="mt-1 w-0.5 flex-1 bg-line" />}
              </View>
              <View className="flex-1 pb-4">
                <Text variant="label">{updateHeadline(entry, language)}</Text>
                <Hint variant="caption">{f.stamp(entry.localAt)}</Hint>
              </View>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}
