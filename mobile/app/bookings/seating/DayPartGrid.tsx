import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bone, ChoiceGrid, Row, SectionTitle, Stack } from '../../../src/components';
import { useTheme } from '../../../src/theme';

const COLUMNS = 4;

const DAY_PARTS = [
  { name: 'night', icon: 'star', from: '00:00', to: '06:00' },
  { name: 'morning', icon: 'sunrise', from: '06:00', to: '12:00' },
  { name: 'day', icon: 'sun', from: '12:00', to: '17:00' },
  { name: 'evening', icon: 'moon', from: '17:00', to: '24:00' },
] as const;

interface DayPartGridProps {
  /** Each is `HH:MM`. */
  times: string[];
  value: string | null | undefined;
  onChange: (time: string) => void;
}

/** A choice of one time, grouped by the part of the day. */
export function DayPartGrid({ times, value, onChange }: DayPartGridProps): ReactElement {
  const { t } = useTranslation();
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
            value={value}
            onChange={onChange}
          />
        </Fragment>
      ))}
    </>
  );
}

export function DayPartGridSkeleton(): ReactElement {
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
