import { parseMoney } from '@saleta/core/money';
import type { ReactNode } from 'react';
import { useWords } from '../../i18n/use-words';
import { TextField, type TextFieldProps } from './TextField';

/** Takes an amount however it is typed, and shows it back formatted when the field is left. */
export function MoneyField(props: TextFieldProps): ReactNode {
  const { f } = useWords();
  function tidy(): void {
    const reading = parseMoney(props.value ?? '');
    if ('cents' in reading && Number.isSafeInteger(reading.cents))
      props.onChange(f.typedMoney(reading.cents));
  }
  return <TextField prefix="R$" inputMode="decimal" onBlur={tidy} {...props} />;
}
