import { useRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { Strip } from '../layout/Strip';
import { Chip } from './Chip';
import type { ChoiceProps } from './choice';
import { useReveal } from './useReveal';

/** One of more chips than fit in a row. The chosen one stays in view. */
export function ChoiceStrip<Value>(props: ChoiceProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const strip = useRef<ScrollView>(null);
  const measure = useReveal(strip, value);
  return (
    <Strip ref={strip} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <View key={String(option.value)} onLayout={measure(option.value)}>
          <Chip
            role="radio"
            label={option.label}
            disabled={option.disabled}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </Strip>
  );
}
