import { integers } from '@saleta/core/collections';
import type { Lane, Segment } from '@saleta/core/contracts/hosting';
import { clockOfMinutes } from '@saleta/core/time/calendar';
import { type Range, spanOf } from '@saleta/core/time/ranges';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useHostDay } from '../../hooks/hosting';
import { useWords } from '../../i18n/use-words';
import { BlockSheet, type BlockTarget } from '../closures/BlockSheet';
import { ZoneNote } from '../spaces/ZoneNote';
import { Card } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { Hint } from '../ui/Text';
import { FirstSpace } from './DashboardSections';
import { HOUR_HEIGHT, LANE_HEADER, LOOKS, TimelineLane } from './TimelineLane';

const WORKING_DAY = { start: 8 * 60, end: 18 * 60 };

/** Whole hours that cover the working day and all that happens outside it. A block that runs through midnight doesn't widen it. */
function hoursToShow(lanes: Lane[]): Range {
  const notable = lanes
    .flatMap(({ segments }) => segments)
    .filter(
      ({ kind, start, end }) =>
        kind !== 'closed' && !(kind === 'block' && (start === 0 || end === 1440)),
    );
  const { start, end } = spanOf([WORKING_DAY, ...notable]);
  return { start: Math.floor(start / 60) * 60, end: Math.ceil(end / 60) * 60 };
}

const isBusy = ({ segments }: Lane): boolean =>
  segments.some(({ bookingId, block }) => bookingId ?? block);

/** A phone shows two or three lanes, so those with something in them come first. */
const busyFirst = (lanes: Lane[]): Lane[] => [
  ...lanes.filter(isBusy),
  ...lanes.filter((lane) => !isBusy(lane)),
];

function Legend(): ReactNode {
  const { t } = useWords();
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {(['booking', 'hold', 'cleaning', 'block', 'closed'] as const).map((kind) => (
        <View key={kind} className="flex-row items-center gap-1">
          <View className={`h-3 w-3 ${LOOKS[kind].box}`} />
          <Hint variant="caption">{t(`hostCalendar.kind.${kind}`)}</Hint>
        </View>
      ))}
    </View>
  );
}

/** One date, with time running down and a lane for each space. */
export function DayTimeline({ date, today }: { date: string; today: string }): ReactNode {
  const { t } = useWords();
  const day = useHostDay(date);
  const [target, setTarget] = useState<BlockTarget>();
  const canBlock = date >= today;

  function open({ spaceId, title }: Lane, { bookingId, block, start, end }: Segment): void {
    if (bookingId) router.push(`/bookings/${bookingId}`);
    else
      setTarget({
        space: { id: spaceId, title },
        block,
        date,
        from: clockOfMinutes(start),
        to: clockOfMinutes(end),
      });
  }

  return (
    <Loaded query={day} rows={1} height={400}>
      {({ lanes }) => {
        const [first] = lanes;
        if (!first) return <FirstSpace />;
        const shown = hoursToShow(lanes);
        return (
          <>
            <Legend />
            {lanes.every((lane) => lane.utcOffset === first.utcOffset) ? (
              <ZoneNote {...first} date={date} />
            ) : (
              <Hint>{t('hostCalendar.ownZones')}</Hint>
            )}
            <Card className="flex-row overflow-hidden">
              <View aria-hidden className="w-12">
                <View className={LANE_HEADER} />
                {integers(shown.start / 60, shown.end / 60 - 1).map((hour) => (
                  <View
                    key={hour}
                    className="items-center border-t border-line pt-0.5"
                    style={{ height: HOUR_HEIGHT }}
                  >
                    <Hint variant="caption" maxFontSizeMultiplier={1.2}>
                      {clockOfMinutes(hour * 60)}
                    </Hint>
                  </View>
                ))}
              </View>
              <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
                {busyFirst(lanes).map((lane) => (
                  <TimelineLane
                    key={lane.spaceId}
                    lane={lane}
                    shown={shown}
                    canBlock={canBlock}
                    onPress={(segment) => open(lane, segment)}
                  />
                ))}
              </ScrollView>
            </Card>
            {canBlock && <Hint variant="caption">{t('hostCalendar.hint')}</Hint>}
            {target && <BlockSheet {...target} onClose={() => setTarget(undefined)} />}
          </>
        );
      }}
    </Loaded>
  );
}
