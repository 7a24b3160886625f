import { formatRoubles, type Kopecks } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../layout/Stack';
import { Text, type TextProps } from './Text';

/** A sum is never squeezed or cut short: its neighbours give way. */
export function Money({ amount, style, ...text }: TextProps & { amount: Kopecks }): ReactElement {
  return (
    <Text variant="strong" tabular style={[styles.whole, style]} {...text}>
      {formatRoubles(amount)}
    </Text>
  );
}

interface MoneyRowProps extends Pick<TextProps, 'variant' | 'tone'> {
  label: string;
  amount: Kopecks;
}

/** A line of a receipt. A total takes the variant `heading`. */
export function MoneyRow({ label, amount, variant = 'body', tone }: MoneyRowProps): ReactElement {
  return (
    <Row gap="m" align="flex-start" accessible>
      <Text variant={variant} tone={tone} grow>
        {label}
      </Text>
      <Money amount={amount} variant={variant === 'body' ? 'label' : variant} tone={tone} />
    </Row>
  );
}

const styles = StyleSheet.create({ whole: { flexShrink: 0 } });
