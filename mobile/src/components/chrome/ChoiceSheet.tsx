import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Circle, CircleCheck } from '../ui/icons';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { useTask } from '../ui/use-task';
import { Sheet } from './Sheet';

interface Props<Value> {
  title: string;
  options: readonly Value[];
  value?: Value;
  labelOf: (option: Value) => string;
  onChoose: (option: NoInfer<Value>) => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ChoiceSheet<Value extends string | undefined>({
  title,
  options,
  value,
  labelOf,
  onChoose,
  onClose,
  children,
}: Props<Value>): ReactNode {
  const [, run] = useTask();
  async function choose(option: Value): Promise<void> {
    await onChoose(option);
    onClose();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <Touch
            key={option ?? ''}
            role="radio"
            aria-checked={option === value}
            onPress={() => run(() => choose(option))}
            className="min-h-12 flex-row items-center gap-3 py-2"
          >
            <Icon
              of={option === value ? CircleCheck : Circle}
              color={option === value ? 'accent' : 'outline'}
              size={22}
            />
            <Text className="flex-1">{labelOf(option)}</Text>
          </Touch>
        ))}
      </View>
      {children}
    </Sheet>
  );
}
