import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { APPEAR } from '../../theme/motion';
import { COLUMN_WIDTH, SHADOWS } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { CircleAlert, CircleCheck } from '../ui/icons';
import { Text } from '../ui/Text';

interface Message {
  text: string;
  tone: 'good' | 'danger';
}

const useToast = create<{ message: Message | null }>(() => ({ message: null }));

export const toast = (text: string, tone: Message['tone'] = 'good'): void =>
  useToast.setState({ message: { text, tone } });

export function ToastHost(): ReactNode {
  const { message } = useToast();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!message) return undefined;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(
      () => useToast.setState({ message: null }),
      2000 + message.text.length * 50,
    );
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <View
      role="status"
      className="absolute inset-x-3 items-center"
      style={{ top: top + 8, pointerEvents: 'none' }}
    >
      {message && (
        <Animated.View entering={APPEAR} style={{ width: '100%', maxWidth: COLUMN_WIDTH }}>
          <View
            className="flex-row items-center gap-2 rounded-card border border-line bg-card px-4 py-3"
            style={SHADOWS.floating}
          >
            <Icon of={message.tone === 'good' ? CircleCheck : CircleAlert} color={message.tone} />
            <Text variant="label" className="shrink">
              {message.text}
            </Text>
          </View>
        </Animated.View>
      )}
    </View>
  );
}
