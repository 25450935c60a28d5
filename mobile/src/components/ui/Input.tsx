import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, use, useState } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { InSheet } from '../chrome/Sheet';

/** In a sheet on a phone it must be the sheet's own input, which moves the sheet clear of the keyboard. */
export function Input({ value, onChangeText, ...props }: TextInputProps): ReactNode {
  const Control = use(InSheet) && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput;
  // A value reaches a sheet a render late, which would move the cursor, so typing shows from here first.
  const [typed, setTyped] = useState({ over: value, text: value });
  if (typed.over !== value) setTyped({ over: value, text: value });
  return (
    <Control
      {...props}
      value={typed.text}
      onChangeText={(text) => {
        setTyped({ over: value, text });
        onChangeText?.(text);
      }}
    />
  );
}
