import { type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { PRESSED, tapHaptic } from '../../theme/motion';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: ViewStyle;
  onPress: () => void;
}

/** Anything that can be tapped. It shrinks a little and gives a light haptic. */
export function Touch({ style, onPress, role = 'button', ...props }: Props): ReactNode {
  const [pressed, setPressed] = useState(false);
  const feedback = useReducedMotion() ? { opacity: PRESSED.opacity } : PRESSED;
  return (
    <Pressable
      role={role}
      style={{ ...style, ...(pressed && feedback) }}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      onPress={() => {
        tapHaptic();
        onPress();
      }}
      {...props}
    />
  );
}
