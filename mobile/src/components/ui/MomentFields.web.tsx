import { integers } from '@saleta/core/collections';
import { clockOfMinutes } from '@saleta/core/time/calendar';
import { type CSSProperties, type ReactNode, useState } from 'react';
import { useColors, useScheme } from '../../theme/tokens';
import { Field } from './Field';
import { type DateFieldProps, type TimeFieldProps, asEnd } from './moment-props';

function useControlStyle(error: string | undefined): CSSProperties {
  const colors = useColors();
  return {
    height: 48,
    width: '100%',
    minWidth: 0,
    padding: '0 10px',
    borderRadius: 14,
    border: `1px solid ${error ? colors.danger : colors.outline}`,
    background: colors.card,
    color: colors.ink,
    colorScheme: useScheme(),
    font: '16px -apple-system, "Segoe UI", Roboto, sans-serif',
  };
}

/** Passes on only complete values, while showing what is half typed. */
function BrowserInput({
  type,
  value,
  onChange,
  min,
  ...frame
}: DateFieldProps & { type: 'date' | 'time' }): ReactNode {
  const [typing, setTyping] = useState<string | null>(null);
  return (
    <Field {...frame}>
      <input
        type={type}
        aria-label={frame.label}
        value={typing ?? value}
        min={min}
        style={useControlStyle(frame.error)}
        onBlur={() => setTyping(null)}
        onChange={({ target }) => {
          setTyping(target.value);
          if (/^(20\d\d-|\d\d:)/.test(target.value)) onChange(target.value);
        }}
      />
    </Field>
  );
}

export const DateField = (props: DateFieldProps): ReactNode => (
  <BrowserInput type="date" {...props} />
);

export function TimeField({
  value,
  onChange,
  anyMinute,
  isEnd,
  ...frame
}: TimeFieldProps): ReactNode {
  const style = useControlStyle(frame.error);
  if (anyMinute)
    return (
      <BrowserInput
        type="time"
        {...frame}
        value={value.replace('24:', '00:')}
        onChange={(clock) => onChange(asEnd(clock, isEnd))}
      />
    );
  const clocks = integers(0, 47).map((half) => clockOfMinutes((half + (isEnd ? 1 : 0)) * 30));
  return (
    <Field {...frame}>
      <select
        aria-label={frame.label}
        value={value}
        style={style}
        onChange={({ target }) => onChange(target.value)}
      >
        {clocks.map((clock) => (
          <option key={clock}>{clock}</option>
        ))}
      </select>
    </Field>
  );
}
