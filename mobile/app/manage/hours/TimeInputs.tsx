import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Input, Row, Stack } from '../../../src/components';
import { makeStyles } from '../../../src/theme';
import { maskTime, readTime, type DayTimes } from './day-hours';

const MAX_BREAKS = 3;

interface TimeInputsProps {
  /** As typed so far. */
  times: DayTimes;
  showErrors: boolean;
  onChange: (times: DayTimes) => void;
}

export function TimeInputs({ times, showErrors, onChange }: TimeInputsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const last = times.length - 1;
  const breakStarts = times.flatMap((_, index) => (index % 2 && index < last ? index : []));
  const [opens, closes] = [readTime(times[0] ?? ''), readTime(times[last] ?? '')];
  const closesAtNight = opens && closes && closes <= opens && closes !== '00:00';

  const renderInput = (index: number, label: string, hint?: string | null): ReactElement => (
    <Input
      grow
      label={label}
      hint={hint}
      inputMode="numeric"
      placeholder="00:00"
      selectTextOnFocus
      value={times[index] ?? ''}
      error={showErrors && !readTime(times[index] ?? '') ? t('manage.hours.badTime') : null}
      onChangeText={(text) =>
        onChange(times.map((time, timeIndex) => (timeIndex === index ? maskTime(text) : time)))
      }
    />
  );

  return (
    <Stack>
      <Row align="flex-start">
        {renderInput(0, t('manage.hours.opens'))}
        {renderInput(
          last,
          t('manage.hours.closes'),
          closesAtNight ? t('manage.hours.nextDay') : null,
        )}
      </Row>
      {breakStarts.map((start) => (
        <Row key={start}>
          {renderInput(start, t('manage.hours.breakFrom'))}
          {renderInput(start + 1, t('manage.hours.breakUntil'))}
          <IconButton
            icon="trash-2"
            tone="quiet"
            label={t('manage.hours.removeBreak')}
            style={styles.removeButton}
            onPress={() => onChange([...times.slice(0, start), ...times.slice(start + 2)])}
          />
        </Row>
      ))}
      {breakStarts.length < MAX_BREAKS && (
        <Button
          compact
          variant="secondary"
          icon="plus"
          label={t('manage.hours.addBreak')}
          onPress={() => onChange([...times.slice(0, last), '', '', ...times.slice(last)])}
        />
      )}
    </Stack>
  );
}

// The touch area extends into the margins, so that the labels of a break fit with large text.
const useStyles = makeStyles(({ space }) => ({
  removeButton: { marginLeft: -space.s, marginRight: -space.m },
}));
