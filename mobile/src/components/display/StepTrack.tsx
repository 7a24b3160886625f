import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Row, Stack } from '../layout/Stack';
import { Text } from './Text';

/** Stages in a row, filled up to and including the one at `current`. */
export function StepTrack({ steps, current }: { steps: string[]; current: number }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs" align="flex-start" accessible role="img" aria-label={steps[current]}>
      {steps.map((step, index) => (
        <Stack key={step} gap="xs" grow>
          <View style={[styles.bar, index <= current && styles.reached]} />
          <Text
            variant="badge"
            tone={index === current ? 'text' : 'quiet'}
            lines={1}
            adjustsFontSizeToFit
          >
            {step}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  bar: { height: 5, borderRadius: radius.pill, backgroundColor: colors.muted },
  reached: { backgroundColor: colors.primary },
}));
