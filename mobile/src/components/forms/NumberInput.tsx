import { formatAmount, parseRoubles } from '@samobranka/core/rules/money';
import { useState, type ReactElement } from 'react';
import { Input, type InputProps } from './Input';

const parseBy = (pattern: RegExp) => (typed: string) =>
  pattern.test(typed) ? Number(typed.replace(',', '.')) : null;

const KINDS = {
  whole: { inputMode: 'numeric', parse: parseBy(/^\d+$/), format: String },
  decimal: {
    inputMode: 'decimal',
    parse: parseBy(/^-?\d+([.,]\d*)?$/),
    format: (value: number) => String(value).replace('.', ','),
  },
  money: { inputMode: 'decimal', parse: parseRoubles, format: formatAmount },
} as const;

export interface NumberInputProps extends Omit<InputProps, 'value' | 'onChange' | 'onChangeText'> {
  /** `money` is typed in roubles, and its value is in kopecks. */
  kind?: keyof typeof KINDS;
  /** Null while it is empty, and NaN while its text is not a number. */
  value: number | null;
  onChange: (value: number | null) => void;
}

export function NumberInput(props: NumberInputProps): ReactElement {
  const { kind = 'whole', value, onChange, ...input } = props;
  const { inputMode, parse, format } = KINDS[kind];
  const [typed, setTyped] = useState('');
  const read = (text: string): number | null => (text.trim() ? (parse(text.trim()) ?? NaN) : null);
  const given = value === null ? '' : format(value);

  return (
    <Input
      inputMode={inputMode}
      maxLength={14}
      {...input}
      // «12,» stays as typed, unless the value has been set from outside since.
      value={Object.is(read(typed), value) ? typed : given}
      onChangeText={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
    />
  );
}
