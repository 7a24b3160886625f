import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Card, ChoiceGrid, NumberField, Text } from '../../../src/components';

interface PresetNumberFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  kind?: 'whole' | 'decimal';
  label: string;
  hint?: string;
  presets: readonly number[];
  formatPreset: (value: number) => string;
}

function Presets<Values extends FieldValues>(props: PresetNumberFieldProps<Values>): ReactElement {
  const { control, name, label, presets, formatPreset } = props;
  const { field } = useController({ control, name });
  return (
    <ChoiceGrid<number>
      label={label}
      columns={presets.length}
      options={presets.map((value) => ({ value, label: formatPreset(value) }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

/** A number field whose common values are one tap away. */
export function PresetNumberField<Values extends FieldValues>(
  props: PresetNumberFieldProps<Values>,
): ReactElement {
  const { control, name, kind, label, hint } = props;
  return (
    <Card>
      <NumberField control={control} name={name} kind={kind} label={label} />
      <Presets {...props} />
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </Card>
  );
}
