import { useNavigation } from '@react-navigation/native';
import {
  MAX_WISHES_LENGTH,
  phoneBooking,
  staffBookingRoutes,
} from '@samobranka/core/contract/bookings';
import type { VenueDetail } from '@samobranka/core/contract/venues';
import { useState, type ReactElement } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { BottomAction, Field, Scroll, showSuccess, useLeaveGuard } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { newId } from '../../../src/services/new-id';
import type { ScreenProps } from '../../navigation/params';
import { DayAndParty } from '../seating/DayAndParty';
import { TimeGrid } from '../seating/TimeGrid';
import { useSeatingChoice, type SeatingChoice } from '../seating/useSeatingChoice';
import { useSeatingWords } from '../seating/useSeatingWords';
import { VenueFormPage } from '../seating/VenueFormPage';
import { useOverbooking } from '../staff-bookings/useOverbooking';

const typedFields = phoneBooking.pick({ guestName: true, guestPhone: true, wishes: true });

interface EnterActionProps {
  form: UseFormReturn<z.input<typeof typedFields>, unknown, z.output<typeof typedFields>>;
  choice: SeatingChoice;
}

function EnterAction({ form: { control, handleSubmit }, choice }: EnterActionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useSeatingWords(choice.utcOffsetMinutes);
  const { seating } = choice;
  const { isDirty } = useFormState({ control });
  const allowLeaving = useLeaveGuard(isDirty);
  const offerToOverbook = useOverbooking();
  const [id] = useState(newId);

  const enter = useWrite(staffBookingRoutes.enter, {
    onSuccess() {
      showSuccess(t('bookings.staff.phone.entered'));
      allowLeaving();
      navigation.goBack();
    },
    onError(error, { body }) {
      offerToOverbook(error, () => enter.mutate({ body: { ...body, overbook: true } }));
    },
  });

  return (
    <BottomAction
      label={
        seating
          ? t('bookings.staff.phone.enterFor', { seating: words.short(seating) })
          : t('bookings.staff.phone.open')
      }
      blockedBy={!seating && t('bookings.form.chooseTime')}
      loading={enter.isPending}
      onPress={handleSubmit((typed) => {
        if (seating) enter.mutate({ body: { id, ...seating, ...typed } });
      })}
    />
  );
}

function PhoneBooking({ venue, date }: { venue: VenueDetail; date: string }): ReactElement {
  const { t } = useTranslation();
  const choice = useSeatingChoice(venue, { date }, 'staff');
  const form = useSchemaForm(typedFields, {
    defaultValues: { guestName: '', guestPhone: '', wishes: '' },
  });
  const { control } = form;

  return (
    <>
      <Scroll>
        <Field
          control={control}
          name="guestName"
          label={t('bookings.staff.phone.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Field
          control={control}
          name="guestPhone"
          label={t('bookings.staff.phone.number')}
          invalid={t('bookings.staff.phone.invalidNumber')}
          inputMode="tel"
        />
        <DayAndParty choice={choice} />
        <TimeGrid choice={choice} />
        <Field
          control={control}
          name="wishes"
          label={t('bookings.wishes')}
          maxLength={MAX_WISHES_LENGTH}
          multiline
        />
      </Scroll>
      <EnterAction form={form} choice={choice} />
    </>
  );
}

export function PhoneBookingScreen({ route }: ScreenProps<'PhoneBooking'>): ReactElement {
  const { t } = useTranslation();
  return (
    <VenueFormPage title={t('bookings.staff.phone.title')} venueId={route.params.venueId}>
      {(venue) => <PhoneBooking venue={venue} date={route.params.date} />}
    </VenueFormPage>
  );
}
