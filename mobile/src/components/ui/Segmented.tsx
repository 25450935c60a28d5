import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props<Value> {
  options: readonly Value[];
  value: Value;
  labelOf: (option: Value) => string;
  onChange: (value: NoInfer<Value>) => void;
}

export function Segmented<Value extends string | number>({
  options,
  value,
  labelOf,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row rounded-full border border-line bg-card p-0.5">
      {options.map((option) => (
        <Touch
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          className={`min-h-11 flex-auto items-center justify-center rounded-full px-1.5 ${option === value ? 'bg-brand' : 'bg-card'}`}
        >
          <Text
            variant="label"
            color={option === value ? 'white' : 'muted'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {labelOf(option)}
          </Text>
        </Touch>
      ))}
    </View>
  );
}
