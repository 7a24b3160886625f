import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';
import { IconButton } from './IconButton';

interface StepperProps {
  /** What is counted. It names the two buttons for screen readers. */
  label: string;
  value: number;
  min?: number;
  max: number;
  step?: number;
  disabled?: boolean;
  onChange: (value: number) => void;
}

export function Stepper(props: StepperProps): ReactElement {
  const { label, value, min = 0, max, step = 1, disabled, onChange } = props;
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <IconButton
        icon="minus"
        variant="muted"
        label={t('common.fewer', { label })}
        disabled={disabled || value <= min}
        haptic
        onPress={() => onChange(Math.max(value - step, min))}
      />
      <Text variant="heading" align="center" tabular aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        variant="muted"
        label={t('common.more', { label })}
        disabled={disabled || value >= max}
        haptic
        onPress={() => onChange(Math.min(value + step, max))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 30, flexShrink: 0 } });
