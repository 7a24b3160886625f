import { venueFields, venueLimits } from '@samobranka/core/contract/management';
import { addDays, venueDate } from '@samobranka/core/rules/time';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FieldError,
  IconButton,
  ListRow,
  MonthCalendar,
  RowGroup,
  SectionTitle,
  Text,
} from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { useNow } from '../../../src/hooks/useNow';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { SettingsForm } from '../form/SettingsForm';
import { SettingsPage, type VenueProps } from '../form/SettingsPage';
import { toggled } from '../toggled';

const DAYS_AHEAD = 366;

const closures = venueFields.pick({ closedDates: true });

function ClosedDatesForm({ venue }: VenueProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = venueDate(useNow(), venue.utcOffsetMinutes);
  const form = useSchemaForm(closures, { defaultValues: { closedDates: venue.closedDates } });
  const { field, fieldState } = useController({ control: form.control, name: 'closedDates' });
  const dates = field.value;
  const coming = dates.filter((date) => date >= today);
  const toggle = (date: string): void => field.onChange(toggled(dates, date).sort());

  return (
    <SettingsForm form={form}>
      <Text tone="quiet">{t('manage.closedDates.text')}</Text>
      <FieldError
        message={
          fieldState.error && t('manage.closedDates.tooMany', { max: venueLimits.closedDates })
        }
      />
      <MonthCalendar
        today={today}
        min={today}
        max={addDays(today, DAYS_AHEAD)}
        isChosen={(date) => dates.includes(date)}
        onPress={toggle}
      />
      {coming.length > 0 && (
        <>
          <SectionTitle title={t('manage.closedDates.closed')} />
          <RowGroup>
            {coming.map((date) => (
              <ListRow
                key={date}
                title={`${format.weekday(date)}, ${format.date(date)}`}
                trailing={
                  <IconButton
                    icon="x"
                    tone="quiet"
                    label={t('manage.closedDates.reopen', { date: format.date(date) })}
                    onPress={() => toggle(date)}
                  />
                }
              />
            ))}
          </RowGroup>
        </>
      )}
    </SettingsForm>
  );
}

export function ClosedDatesScreen(): ReactElement {
  const { t } = useTranslation();
  return <SettingsPage title={t('manage.closedDates.title')} body={ClosedDatesForm} />;
}
