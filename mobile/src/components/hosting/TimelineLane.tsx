import { integers } from '@saleta/core/collections';
import type { Lane, Segment } from '@saleta/core/contracts/hosting';
import { clockOfMinutes } from '@saleta/core/time/calendar';
import { type Range, overlaps } from '@saleta/core/time/ranges';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/use-words';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

export const HOUR_HEIGHT = 48;
export const LANE_HEADER = 'h-11';

export const LOOKS = {
  booking: { box: 'rounded-lg border border-brand bg-brand', text: 'white' },
  hold: { box: 'rounded-lg border border-dashed border-warn bg-warn-soft', text: 'warn' },
  cleaning: { box: 'rounded-lg border border-info bg-info-soft', text: 'info' },
  block: { box: 'rounded-lg border border-muted bg-muted', text: 'card' },
  closed: { box: 'border border-line bg-line', text: 'ink' },
  free: { box: 'border-t border-line', text: 'muted' },
} as const;

const clipped = (segment: Segment, { start, end }: Range): Segment => ({
  ...segment,
  start: Math.max(segment.start, start),
  end: Math.min(segment.end, end),
});

/** Free time is cut at each hour, so that a tap says which hour it means. */
function pieces(segment: Segment): Segment[] {
  if (segment.kind !== 'free') return [segment];
  return integers(Math.floor(segment.start / 60), Math.ceil(segment.end / 60) - 1).map((hour) =>
    clipped(segment, { start: hour * 60, end: hour * 60 + 60 }),
  );
}

interface Props {
  lane: Lane;
  /** The minutes of the day that are drawn. */
  shown: Range;
  canBlock: boolean;
  onPress: (segment: Segment) => void;
}

export function TimelineLane({ lane, shown, canBlock, onPress }: Props): ReactNode {
  const { t, f } = useWords();
  const segments = lane.segments
    .filter((segment) => overlaps(segment, shown))
    .flatMap((segment) => pieces(clipped(segment, shown)));
  return (
    <View className="w-28 grow border-l border-line px-0.5">
      <View className={`${LANE_HEADER} justify-center px-1`}>
        <Text variant="tag" numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {f.title(lane)}
        </Text>
      </View>
      {segments.map((segment) => {
        const { kind, start, end, guestName, block } = segment;
        const { box, text } = LOOKS[kind];
        const times = `${clockOfMinutes(start)}–${clockOfMinutes(end)}`;
        const who = guestName === undefined ? block?.reason : f.name({ name: guestName });
        const frame = {
          className: `overflow-hidden px-1.5 ${end - start >= 25 ? 'pt-0.5' : 'pt-0'} ${box}`,
          style: { height: ((end - start) / 60) * HOUR_HEIGHT },
        };
        const content = kind !== 'free' && end - start >= 25 && (
          <>
            <Text
              variant={kind === 'closed' ? 'caption' : 'tag'}
              color={text}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {who ?? t(`hostCalendar.kind.${kind}`)}
            </Text>
            {kind !== 'closed' && end - start >= 55 && (
              <Text variant="caption" color={text} maxFontSizeMultiplier={1.2}>
                {times}
              </Text>
            )}
          </>
        );
        if (kind === 'closed' || kind === 'cleaning' || (kind === 'free' && !canBlock))
          return (
            <View key={start} {...frame}>
              {content}
            </View>
          );
        return (
          <Touch
            key={start}
            {...frame}
            aria-label={[f.title(lane), t(`hostCalendar.kind.${kind}`), who, times]
              .filter(Boolean)
              .join(', ')}
            onPress={() => onPress(segment)}
          >
            {content}
          </Touch>
        );
      })}
    </View>
  );
}
