import { useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { makeStyles } from '../../theme';
import { Text } from '../display/Text';
import type { ChoiceProps } from './choice';
import { Tap } from './Tap';
import { useReveal } from './useReveal';

/** Runs from edge to edge, on the colour of a card. */
export function UnderlinedTabs<Value>(props: ChoiceProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  const measure = useReveal(strip, value);
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      role="tablist"
      aria-label={label}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tap
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            haptic
            onLayout={measure(option.value)}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text variant={selected ? 'strong' : 'body'} tone={selected ? 'text' : 'quiet'}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  tabs: { gap: space.xl, paddingHorizontal: space.side },
  tab: {
    minHeight: size.button,
    minWidth: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.accentFill },
}));
