import { integers } from '@saleta/core/collections';
import type { Space } from '@saleta/core/contracts/spaces';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFreshAvailability } from '../../hooks/availability';
import type { Picking } from '../../hooks/picker';
import { useWords } from '../../i18n/use-words';
import { Sheet } from '../chrome/Sheet';
import { Loaded } from '../ui/Loaded';
import { Segmented } from '../ui/Segmented';
import { Stepper } from '../ui/Stepper';
import { PickerFooter } from './PickerFooter';
import { PriceCalendar } from './PriceCalendar';

import { StartTimes } from './StartTimes';

export interface PickerProps {
  space: Space;
  picking: Picking;
}

export function PickerSheet({
  space,
  picking,
  onClose,
}: PickerProps & { onClose: () => void }): ReactNode {
  const { t } = useWords();
  const { units, kind, wish } = picking;
  useFreshAvailability();
  return (
    <Sheet
      title={t('picker.title')}
      onClose={onClose}
      tall
      footer={<PickerFooter space={space} picking={picking} />}
    >
      <View className="gap-1">
        <Segmented
          options={units}
          value={kind.unit}
          labelOf={(unit) => t(`unit.${unit}`)}
          onChange={(unit) => wish({ unit })}
        />
        {kind.unit === 'hour' && (
          <Stepper
            label={t('explore.duration')}
            value={kind.quantity}
            steps={integers(space.minHours, space.maxHours)}
            format={(count) => t('common.hours', { count })}
            onChange={(quantity) => wish({ quantity })}
          />
        )}
        <Loaded query={picking.calendar} rows={1} height={320}>
          {(month) => <PriceCalendar {...month} space={space} picking={picking} />}
        </Loaded>
      </View>
      {picking.calendar.data && <StartTimes space={space} picking={picking} />}
    </Sheet>
  );
}
