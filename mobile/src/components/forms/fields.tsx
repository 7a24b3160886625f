import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Switch } from '../controls/Switch';
import { Card } from '../layout/Card';
import { Input, type InputProps } from './Input';
import { NumberInput, type NumberInputProps } from './NumberInput';

interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Said in place of the general wording when the schema refuses the value. */
  invalid?: string;
}

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'onChangeText'>;

interface Binding {
  ref: InputProps['ref'];
  value: unknown;
  error: string | undefined;
  onChange: (value: unknown) => void;
  onBlur: () => void;
}

function useBinding<Values extends FieldValues, Output>(bound: Bound<Values, Output>): Binding {
  const { field, fieldState } = useController({ control: bound.control, name: bound.name });
  const { error } = fieldState;
  const { ref, value, onChange, onBlur } = field;
  // An error without a type was set by hand, from the server's refusal, and keeps its words.
  return { ref, value, onChange, onBlur, error: (error?.type && bound.invalid) ?? error?.message };
}

/** An `Input` bound to a form. */
export function Field<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & Unbound<InputProps>,
): ReactElement {
  const { control, name, invalid, ...input } = props;
  const { value, onChange, ...binding } = useBinding({ control, name, invalid });
  return <Input {...binding} {...input} value={String(value ?? '')} onChangeText={onChange} />;
}

/** The form holds a number, or null while the field is empty. */
export function NumberField<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & Unbound<NumberInputProps>,
): ReactElement {
  const { control, name, invalid, ...input } = props;
  const { value, ...binding } = useBinding({ control, name, invalid });
  return <NumberInput {...binding} {...input} value={typeof value === 'number' ? value : null} />;
}

/** Typed in roubles; the form holds kopecks. */
export function MoneyField<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & Unbound<InputProps>,
): ReactElement {
  const { t } = useTranslation();
  // The general wording would name the schema's bounds, which are in kopecks.
  return <NumberField kind="money" invalid={t('common.invalid.amount')} {...props} />;
}

/** A `Switch` bound to a form, on a card of its own. */
export function SwitchField<Values extends FieldValues, Output>(
  props: Omit<Bound<Values, Output>, 'invalid'> & { label: string; hint: string },
): ReactElement {
  const { value, onChange } = useBinding(props);
  return (
    <Card>
      <Switch label={props.label} hint={props.hint} value={value === true} onChange={onChange} />
    </Card>
  );
}
