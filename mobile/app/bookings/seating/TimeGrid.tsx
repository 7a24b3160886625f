import { venueTime } from '@samobranka/core/rules/time';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bone, ChoiceGrid, Notice, Row, SectionTitle, Stack } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { useTheme } from '../../../src/theme';
import type { SeatingChoice } from './useSeatingChoice';

const COLUMNS = 4;

const DAY_PARTS = [
  { name: 'night', icon: 'star', from: '00:00', to: '06:00' },
  { name: 'morning', icon: 'sunrise', from: '06:00', to: '12:00' },
  { name: 'day', icon: 'sun', from: '12:00', to: '17:00' },
  { name: 'evening', icon: 'moon', from: '17:00', to: '24:00' },
] as const;

interface TimeGridProps {
  choice: SeatingChoice;
  /** The slots on offer, when they are fewer than the hours allow. */
  offered?: string[];
}

function NoSlotsNotice({ choice }: { choice: SeatingChoice }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nextDate = choice.openDates.find((date) => date > choice.date);
  const action = nextDate
    ? {
        label: t('bookings.form.showDate', { date: format.date(nextDate) }),
        onPress: () => choice.pick({ date: nextDate }),
      }
    : undefined;
  return <Notice icon="calendar" text={t('bookings.form.noSlots')} action={action} />;
}

export function TimeGrid({ choice, offered = choice.times }: TimeGridProps): ReactElement {
  const { t } = useTranslation();
  if (offered.length === 0) return <NoSlotsNotice choice={choice} />;

  const times = offered.map((startAt) => venueTime(startAt, choice.utcOffsetMinutes));
  const parts = DAY_PARTS.map(({ name, icon, from, to }) => ({
    title: t(`bookings.dayPart.${name}`),
    icon,
    options: times
      .filter((time) => time >= from && time < to)
      .map((time) => ({ value: time, label: time })),
  })).filter(({ options }) => options.length > 0);

  return (
    <>
      {parts.map(({ title, icon, options }) => (
        <Fragment key={title}>
          <SectionTitle title={title} icon={icon} />
          <ChoiceGrid
            label={title}
            columns={COLUMNS}
            options={options}
            value={choice.time}
            onChange={(time) => choice.pick({ time })}
          />
        </Fragment>
      ))}
    </>
  );
}

export function TimeGridBones(): ReactElement {
  const { size } = useTheme();
  return (
    <>
      <Bone width="25%" />
      {Array.from({ length: COLUMNS }, (_, row) => (
        <Row key={row}>
          {Array.from({ length: COLUMNS }, (_, column) => (
            <Stack key={column} grow>
              <Bone round height={size.touch} />
            </Stack>
          ))}
        </Row>
      ))}
    </>
  );
}
