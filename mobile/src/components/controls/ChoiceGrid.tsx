import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Chip } from './Chip';
import type { ChoiceProps } from './choice';

interface ChoiceGridProps<Value> extends ChoiceProps<Value> {
  /** Without it, each chip is as wide as its label and the row wraps. */
  columns?: number;
}

export function ChoiceGrid<Value>(props: ChoiceGridProps<Value>): ReactElement {
  const { label, options, value, onChange, columns } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.grid, !!columns && styles.spaced]}>
      {options.map((option) => (
        <View
          key={String(option.value)}
          style={[styles.cell, !!columns && { width: `${Math.floor(10_000 / columns) / 100}%` }]}
        >
          <Chip
            role="radio"
            tall={!!columns}
            label={option.label}
            disabled={option.disabled}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </View>
  );
}

const HALF_GAP = 3;

const useStyles = makeStyles(({ space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -HALF_GAP },
  spaced: { rowGap: space.s },
  cell: { maxWidth: '100%', paddingHorizontal: HALF_GAP },
}));
