import { MAX_PARTY_SIZE } from '@samobranka/core/contract/bookings';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Bone,
  Card,
  DayStrip,
  Notice,
  Row,
  SectionTitle,
  Stack,
  Stepper,
  Text,
} from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { makeStyles } from '../../../src/theme';
import type { SeatingChoice } from './useSeatingChoice';

type BookableDaysProps = Pick<SeatingChoice, 'dates' | 'openDates' | 'date' | 'pickDate'>;

/** Memoised so that picking a time or a party size does not re-render three months of days. */
const BookableDays = memo(function BookableDays(props: BookableDaysProps): ReactElement {
  return (
    <DayStrip
      dates={props.dates}
      value={props.date}
      onChange={props.pickDate}
      isDisabled={(date) => !props.openDates.includes(date)}
    />
  );
});

export function DayAndParty({ choice }: { choice: SeatingChoice }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const zoneNote = format.zoneNote(choice.utcOffsetMinutes);
  const [firstSlot] = choice.times;
  return (
    <>
      <SectionTitle
        title={format.month(choice.date)}
        trailing={
          firstSlot && (
            <Text variant="caption">{format.day(firstSlot, choice.utcOffsetMinutes)}</Text>
          )
        }
      />
      <BookableDays
        dates={choice.dates}
        openDates={choice.openDates}
        date={choice.date}
        pickDate={choice.pickDate}
      />
      <Card style={styles.party}>
        <Row>
          <Text variant="strong" grow>
            {t('bookings.party')}
          </Text>
          <Stepper
            label={t('bookings.party')}
            value={choice.partySize}
            min={1}
            max={MAX_PARTY_SIZE}
            onChange={(partySize) => choice.pick({ partySize })}
          />
        </Row>
      </Card>
      {zoneNote && <Notice tone="neutral" icon="globe" text={zoneNote} />}
    </>
  );
}

export function DayAndPartySkeleton(): ReactElement {
  return (
    <>
      <Bone width="20%" height={20} />
      <Row>
        {Array.from({ length: 6 }, (_, index) => (
          <Stack key={index} grow>
            <Bone height={62} />
          </Stack>
        ))}
      </Row>
      <Bone height={62} />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ party: { paddingVertical: space.s } }));
