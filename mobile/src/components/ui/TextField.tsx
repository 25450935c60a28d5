import { type ReactNode, useState } from 'react';
import { type TextInputProps, View } from 'react-native';
import { useWords } from '../../i18n/use-words';
import { useColors } from '../../theme/tokens';
import { IconButton } from './Button';
import { Field, type FieldFrame, inputBox } from './Field';
import { Eye, EyeOff } from './icons';
import { Input } from './Input';
import { Text } from './Text';
import { useTask } from './use-task';

export interface TextFieldProps extends FieldFrame, Omit<TextInputProps, 'onChange' | 'value'> {
  value: string | null | undefined;
  onChange: (text: string) => void;
  /** What the keyboard's enter key does. */
  onSubmit?: () => unknown;
  prefix?: string;
}

export function TextField({
  label,
  labelHidden,
  hint,
  error,
  className,
  value,
  onChange,
  onSubmit,
  onBlur,
  prefix,
  secureTextEntry,
  ...input
}: TextFieldProps): ReactNode {
  const { t } = useWords();
  const colors = useColors();
  const [, run] = useTask();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <Field {...{ label, labelHidden, hint, error, className }}>
      <View className={inputBox(error, focused)}>
        {prefix !== undefined && (
          <Text color="muted" className="-mr-2 pl-3.5">
            {prefix}
          </Text>
        )}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          onChangeText={onChange}
          onSubmitEditing={onSubmit && (() => run(onSubmit))}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          secureTextEntry={secureTextEntry && !revealed}
          placeholderTextColor={colors.muted}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: input.multiline ? 96 : 46,
            paddingHorizontal: 14,
            paddingVertical: 11,
            fontSize: 16,
            color: colors.ink,
            outlineWidth: 0,
            outlineStyle: 'solid',
            verticalAlign: input.multiline ? 'top' : 'middle',
          }}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            color="muted"
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** Keyboards and autofill for the usual kinds of field. */
export const AS = {
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  password: { ...VERBATIM, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, secureTextEntry: true, autoComplete: 'new-password' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  name: { autoCapitalize: 'words', autoComplete: 'name' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  cpf: { inputMode: 'numeric' },
  cnpj: { autoCapitalize: 'characters', autoCorrect: false },
  random: VERBATIM,
} as const satisfies Record<string, TextInputProps>;
