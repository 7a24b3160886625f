import type { Takings } from '@samobranka/core/contract/reports';
import { formatRoubles } from '@samobranka/core/rules/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { Bone, IconButton, Money, Row, Stack, Text } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { makeStyles } from '../../../src/theme';

const CHART_HEIGHT = 112;
const EMPTY_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 48;
const MAX_LABELLED_BARS = 7;
const SKELETON_BAR_RATIOS = [0.4, 0.55, 0.35, 0.6, 0.5, 0.8, 1];

/** Labels each bar with its weekday; for a longer period, only the first and last dates. */
function DateAxis({ dates }: { dates: string[] }): ReactElement {
  const format = useFormat();
  const labelsEveryBar = dates.length <= MAX_LABELLED_BARS;
  const labelled = labelsEveryBar ? dates : [...dates.slice(0, 1), ...dates.slice(-1)];
  return (
    <Row aria-hidden gap="none" justify="space-between">
      {labelled.map((date) => (
        <Text key={date} variant="tab" tone="quiet" align="center" grow={labelsEveryBar}>
          {labelsEveryBar ? format.weekday(date) : format.date(date)}
        </Text>
      ))}
    </Row>
  );
}

/** A bar for each day. A finger on the chart, or the arrows under it, picks the day to read. */
export function TakingsChart({ days }: Pick<Takings, 'days'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const last = days.length - 1;
  const [picked, pick] = useState(last);
  const [width, setWidth] = useState(1);

  const day = days[picked];
  const highest = Math.max(1, ...days.map(({ takings }) => takings));
  const pickAt = ({ nativeEvent }: GestureResponderEvent): void =>
    pick(Math.max(0, Math.min(last, Math.floor((nativeEvent.locationX / width) * days.length))));

  return (
    <Stack gap="xs">
      <View
        aria-hidden
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={pickAt}
        onResponderMove={pickAt}
      >
        {days.map(({ date, takings }, index) => (
          <View key={date} style={styles.column}>
            <View
              style={[
                styles.bar,
                takings <= 0 && styles.emptyBar,
                index === picked && styles.pickedBar,
                { height: Math.max(EMPTY_BAR_HEIGHT, (CHART_HEIGHT * takings) / highest) },
              ]}
            />
          </View>
        ))}
      </View>
      <DateAxis dates={days.map(({ date }) => date)} />
      {day && (
        <Row>
          <IconButton
            icon="chevron-left"
            label={t('reports.earlierDay')}
            disabled={picked === 0}
            onPress={() => pick(picked - 1)}
          />
          <Stack gap="none" align="center" grow aria-live="polite">
            <Money amount={day.takings} />
            <Text variant="caption" align="center">
              {t('reports.dayTips', { date: format.date(day.date), tips: formatRoubles(day.tips) })}
            </Text>
          </Stack>
          <IconButton
            icon="chevron-right"
            label={t('reports.laterDay')}
            disabled={picked === last}
            onPress={() => pick(picked + 1)}
          />
        </Row>
      )}
    </Stack>
  );
}

export function TakingsChartSkeleton(): ReactElement {
  return (
    <Row gap="m" align="flex-end">
      {SKELETON_BAR_RATIOS.map((ratio) => (
        <Stack key={ratio} grow>
          <Bone height={CHART_HEIGHT * ratio} />
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  chart: { height: CHART_HEIGHT, marginTop: space.s, flexDirection: 'row', alignItems: 'flex-end' },
  // Touches fall through, so that their position is measured on the chart and not on a bar.
  column: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
  bar: {
    width: '72%',
    maxWidth: MAX_BAR_WIDTH,
    borderRadius: space.xs,
    backgroundColor: colors.primary,
  },
  emptyBar: { backgroundColor: colors.controlBorder },
  pickedBar: { backgroundColor: colors.accentFill },
}));
