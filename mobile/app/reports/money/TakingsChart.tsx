import type { Takings } from '@samobranka/core/contract/reports';
import { formatRoubles } from '@samobranka/core/rules/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { IconButton, Money, Row, Stack, Text } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { makeStyles } from '../../../src/theme';

const CHART_HEIGHT = 112;
const EMPTY_BAR_HEIGHT = 3;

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
                index === picked && styles.pickedBar,
                { height: Math.max(EMPTY_BAR_HEIGHT, (CHART_HEIGHT * takings) / highest) },
              ]}
            />
          </View>
        ))}
      </View>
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

const useStyles = makeStyles(({ colors, space }) => ({
  chart: { height: CHART_HEIGHT, marginTop: space.s, flexDirection: 'row', alignItems: 'flex-end' },
  // Touches fall through, so that their place is measured on the chart and not on a bar.
  column: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
  bar: { width: '72%', borderRadius: space.xs, backgroundColor: colors.primary },
  pickedBar: { backgroundColor: colors.accentFill },
}));
