import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { makeStyles } from '../../theme';
import { Text } from '../display/Text';
import { Strip } from '../layout/Strip';
import { Tap } from './Tap';
import { useReveal } from './useReveal';

interface DayStripProps {
  /** Each is `YYYY-MM-DD`. */
  dates: readonly string[];
  value: string | null | undefined;
  onChange: (date: string) => void;
  isDisabled?: (date: string) => boolean;
  /** A small line under the day's number, and how a screen reader says it. */
  noteOf?: (date: string) => { text: string; label: string } | null;
}

export function DayStrip(props: DayStripProps): ReactElement {
  const { dates, value, onChange, isDisabled, noteOf } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const strip = useRef<ScrollView>(null);
  const measure = useReveal(strip, value);

  return (
    <Strip ref={strip} role="radiogroup" aria-label={t('common.date')}>
      {dates.map((date) => {
        const selected = date === value;
        const tone = selected ? 'onSelected' : 'text';
        const note = noteOf?.(date);
        return (
          <Tap
            key={date}
            role="radio"
            aria-checked={selected}
            aria-label={[format.weekday(date), format.date(date), note?.label]
              .filter(Boolean)
              .join(', ')}
            onLayout={measure(date)}
            disabled={isDisabled?.(date)}
            haptic
            onPress={() => onChange(date)}
            style={[styles.day, noteOf && styles.wide, selected && styles.selected]}
          >
            <Text variant="control" tone={tone}>
              {format.weekday(date)}
            </Text>
            <Text variant="heading" tone={tone}>
              {Number(date.slice(-2))}
            </Text>
            {noteOf && (
              <Text variant="tab" tone={selected ? tone : 'accent'}>
                {note?.text ?? ' '}
              </Text>
            )}
          </Tap>
        );
      })}
    </Strip>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  day: {
    minWidth: 51,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.s,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  wide: { minWidth: 70 },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
