import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useOnline } from '../../hooks/online';
import { useWords } from '../../i18n/use-words';
import { type ColorName, useColors } from '../../theme/tokens';
import { toast } from '../chrome/Toast';
import { Gradient } from './Gradient';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';
import { useTask } from './use-task';

const KINDS = {
  primary: { ground: 'bg-brand px-5', color: 'white' },
  secondary: { ground: 'border border-line bg-card px-4', color: 'ink' },
  danger: { ground: 'bg-danger-soft px-4', color: 'danger' },
  link: { ground: 'px-2', color: 'accent' },
} as const;

interface Action {
  label: string;
  /** If it returns a promise, the button waits for it and shows its failure. */
  onPress: () => unknown;
  disabled?: boolean;
  /** Offline, it says so and does nothing. */
  needsNetwork?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  disabled,
  needsNetwork,
  kind = 'primary',
  icon,
  className = '',
}: Action & { kind?: keyof typeof KINDS; icon?: Glyph }): ReactNode {
  const { t } = useWords();
  const [busy, run] = useTask();
  const offline = !useOnline() && needsNetwork === true;
  const off = disabled === true || offline;
  const { ground, color } = KINDS[kind];
  const spinner = useColors()[color];
  return (
    <Touch
      onPress={() => run(onPress)}
      disabled={off}
      aria-busy={busy}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-full ${ground} ${off ? 'opacity-50' : 'opacity-100'} ${className}`}
    >
      {kind === 'primary' && <Gradient radius={999} />}
      {busy ? (
        <ActivityIndicator aria-hidden color={spinner} size={18} />
      ) : (
        icon && <Icon of={icon} color={color} size={18} />
      )}
      <Text
        variant={kind === 'link' ? 'label' : 'heading'}
        color={color}
        className="shrink text-center"
      >
        {offline ? t('common.offline') : label}
      </Text>
    </Touch>
  );
}

export function IconButton({
  label,
  onPress,
  disabled,
  needsNetwork,
  icon,
  color = 'ink',
  filled,
  className = '',
}: Action & { icon: Glyph; color?: ColorName; filled?: boolean }): ReactNode {
  const { t } = useWords();
  const [, run] = useTask();
  const offline = !useOnline() && needsNetwork === true;
  return (
    <Touch
      aria-label={label}
      disabled={disabled}
      onPress={() => (offline ? toast(t('common.offline'), 'danger') : run(onPress))}
      className={`h-11 w-11 items-center justify-center rounded-full ${disabled || offline ? 'opacity-40' : 'opacity-100'} ${className}`}
    >
      <Icon of={icon} color={color} filled={filled} />
    </Touch>
  );
}
