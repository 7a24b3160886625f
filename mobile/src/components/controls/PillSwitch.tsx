import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Text } from '../display/Text';
import type { ChoiceProps } from './choice';
import { Tap } from './Tap';

/** Switches between the views of one screen. */
export function PillSwitch<Value>(props: ChoiceProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const tabs = options.map((option) => {
    const selected = option.value === value;
    return (
      <Tap
        key={String(option.value)}
        role="tab"
        aria-selected={selected}
        disabled={option.disabled}
        haptic
        onPress={() => onChange(option.value)}
        style={[styles.touch, options.length === 2 && styles.half]}
      >
        <View style={[styles.pill, selected && styles.selected]}>
          <Text variant="control" tone={selected ? 'onAccent' : 'onDeep'} align="center">
            {option.label}
          </Text>
        </View>
      </Tap>
    );
  });
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {tabs.length === 4 ? (
        <>
          <View style={styles.pair}>{tabs.slice(0, 2)}</View>
          <View style={styles.pair}>{tabs.slice(2)}</View>
        </>
      ) : (
        tabs
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  // With large text the options wrap to a second row.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.sheet,
    backgroundColor: colors.deepMuted,
  },
  // Four options wrap as two pairs, so that none is alone in its row.
  pair: { flexDirection: 'row', flexGrow: 1, flexShrink: 1 },
  touch: { flexGrow: 1, flexShrink: 1, minHeight: size.touch, padding: 3 },
  half: { flexBasis: 0 },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.accentFill },
}));
