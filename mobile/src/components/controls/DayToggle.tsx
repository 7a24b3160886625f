import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Text } from '../display/Text';
import { Tap } from './Tap';

export const WEEK_COLUMN = { width: '14.28%' } as const;

interface DayToggleProps {
  text: string;
  label: string;
  checked: boolean;
  tinted?: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

/** A seventh of a row: chips would not fit a week on a narrow phone. */
export function DayToggle({ text, label, checked, tinted, ...tap }: DayToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      haptic
      style={styles.cell}
      {...tap}
    >
      <View style={[styles.day, tinted && styles.tinted, checked && styles.checked]}>
        <Text variant="label" tone={checked ? 'onSelected' : 'text'}>
          {text}
        </Text>
      </View>
    </Tap>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  cell: { ...WEEK_COLUMN, padding: space.xxs },
  day: {
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  tinted: { backgroundColor: colors.primaryTint },
  checked: { backgroundColor: colors.selected },
}));
