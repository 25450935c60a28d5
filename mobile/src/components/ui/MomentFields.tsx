import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useWords } from '../../i18n/use-words';
import { useColors, useScheme } from '../../theme/tokens';
import { Field, type FieldFrame, inputBox } from './Field';
import { type DateFieldProps, type TimeFieldProps, asEnd } from './moment-props';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props extends FieldFrame {
  shown: string;
  picker: { mode: 'date' | 'time'; value: Date; minimumDate?: Date; minuteInterval?: 1 | 30 };
  onPick: (picked: dayjs.Dayjs) => void;
}

/** The platform's own picker: inline on iOS, and a dialog on Android. */
function PickerField({ shown, picker, onPick, ...frame }: Props): ReactNode {
  const { language } = useWords();
  const scheme = useScheme();
  const { accent } = useColors();
  const options = {
    ...picker,
    onValueChange: (_event: unknown, picked: Date): void => onPick(dayjs(picked)),
  };
  return (
    <Field {...frame}>
      {Platform.OS === 'ios' ? (
        <View className="min-h-12 items-start justify-center">
          <DateTimePicker
            {...options}
            accessibilityLabel={frame.label}
            display="compact"
            locale={language === 'en' ? 'en-GB' : language}
            themeVariant={scheme}
            accentColor={accent}
          />
        </View>
      ) : (
        <Touch
          aria-label={`${frame.label}, ${shown}`}
          className={`${inputBox(frame.error)} px-3.5`}
          onPress={() => DateTimePickerAndroid.open({ ...options, is24Hour: true })}
        >
          <Text>{shown}</Text>
        </Touch>
      )}
    </Field>
  );
}

const noonOf = (date: string): Date => dayjs(`${date}T12:00`).toDate();

export function DateField({ value, onChange, min, ...frame }: DateFieldProps): ReactNode {
  const { f } = useWords();
  return (
    <PickerField
      {...frame}
      shown={f.date(value)}
      picker={{ mode: 'date', value: noonOf(value), minimumDate: min ? noonOf(min) : undefined }}
      onPick={(picked) => onChange(picked.format('YYYY-MM-DD'))}
    />
  );
}

export function TimeField({
  value,
  onChange,
  anyMinute,
  isEnd,
  ...frame
}: TimeFieldProps): ReactNode {
  // Any date with no clock change will do.
  const picker = {
    mode: 'time',
    value: dayjs(`2024-01-15T${value}`).toDate(),
    minuteInterval: anyMinute ? 1 : 30,
  } as const;
  return (
    <PickerField
      {...frame}
      shown={value}
      picker={picker}
      onPick={(picked) => onChange(asEnd(picked.format('HH:mm'), isEnd))}
    />
  );
}
