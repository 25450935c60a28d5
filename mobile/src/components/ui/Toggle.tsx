import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Check } from './icons';
import { Hint, Text } from './Text';
import { Touch } from './Touch';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function Caption({ label, detail, disabled }: Props): ReactNode {
  return (
    <View className="flex-1">
      <Text color={disabled ? 'muted' : 'ink'}>{label}</Text>
      {detail !== undefined && <Hint>{detail}</Hint>}
    </View>
  );
}

/** A switch whose whole row is the target. */
export function Toggle(props: Props & { spokenLabel?: string }): ReactNode {
  const { value, onChange, disabled, spokenLabel } = props;
  return (
    <Touch
      role="switch"
      aria-checked={value}
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-14 flex-row items-center gap-3 py-2.5"
    >
      <Caption {...props} />
      <View
        className={`h-8 w-[52px] justify-center rounded-full px-1 ${value ? 'items-end bg-brand' : 'items-start bg-outline'} ${disabled ? 'opacity-50' : 'opacity-100'}`}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Touch>
  );
}

export function Checkbox(props: Props & { children?: ReactNode }): ReactNode {
  const { value, onChange, disabled, children } = props;
  return (
    <Touch
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-3 py-2"
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-lg border-2 ${value ? 'border-brand bg-brand' : disabled ? 'border-line bg-card' : 'border-outline bg-card'}`}
      >
        {value && <Icon of={Check} color="white" size={16} />}
      </View>
      <Caption {...props} />
      {children}
    </Touch>
  );
}
