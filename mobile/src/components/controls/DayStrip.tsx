import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { makeStyles } from '../../theme';
import { Text } from '../display/Text';
import { Strip } from '../layout/Strip';
import { Tap } from './Tap';

interface DayStripProps {
  /** Each is `YYYY-MM-DD`. */
  dates: readonly string[];
  value: string | null | undefined;
  onChange: (date: string) => void;
  isDisabled?: (date: string) => boolean;
}

export function DayStrip({ dates, value, onChange, isDisabled }: DayStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  return (
    <Strip role="radiogroup" aria-label={t('common.date')}>
      {dates.map((date) => {
        const selected = date === value;
        const tone = selected ? 'onSelected' : 'text';
        return (
          <Tap
            key={date}
            role="radio"
            aria-checked={selected}
            aria-label={`${format.weekday(date)}, ${format.date(date)}`}
            disabled={isDisabled?.(date)}
            haptic
            onPress={() => onChange(date)}
            style={[styles.day, selected && styles.selected]}
          >
            <Text variant="control" tone={tone}>
              {format.weekday(date)}
            </Text>
            <Text variant="heading" tone={tone}>
              {Number(date.slice(-2))}
            </Text>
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
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
