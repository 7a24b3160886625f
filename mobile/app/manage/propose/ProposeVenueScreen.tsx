import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomAction, Page, StepTrack, useLeaveGuard } from '../../../src/components';
import { useBackButton } from '../../../src/hooks/useBackButton';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useCity } from '../../discovery/useCity';
import type { ScreenProps } from '../../navigation/params';
import { useApply } from '../join/useApply';
import { proposalDraft } from './draft';
import { ContactStep, HoursStep, NameStep, PlaceStep } from './steps';
import { usePin } from './usePin';

const STEPS = [
  { name: 'name', Body: NameStep, fields: ['name', 'cuisines'], note: null },
  { name: 'place', Body: PlaceStep, fields: ['address', 'pin'], note: 'manage.place.movePin' },
  { name: 'hours', Body: HoursStep, fields: ['hours'], note: 'team.proposal.hoursLater' },
  { name: 'contact', Body: ContactStep, fields: ['phone', 'comment'], note: null },
] as const;

export function ProposeVenueScreen({ route }: ScreenProps<'ProposeVenue'>): ReactElement {
  const { t } = useTranslation();
  const { city } = useCity();
  const [current, setCurrent] = useState(0);
  const { control, formState, handleSubmit, trigger } = useSchemaForm(proposalDraft, {
    defaultValues: {
      name: route.params.name,
      cuisines: [],
      address: '',
      hours: null,
      phone: '',
      comment: '',
    },
    mode: 'onTouched',
  });
  const pin = usePin(control);
  const { send, sending } = useApply(useLeaveGuard(formState.isDirty));
  const { name, Body, fields, note } = STEPS[current] ?? STEPS[0];

  useBackButton(() => setCurrent(current - 1), current > 0);

  async function goToNextStep(): Promise<void> {
    if (await trigger(fields, { shouldFocus: true })) setCurrent(current + 1);
  }

  const submit = handleSubmit(({ pin: position, comment, ...venue }) =>
    send({ comment, proposal: { ...venue, ...position, city: city.id } }),
  );

  return (
    <Page
      title={t('team.proposal.title')}
      subtitle={t(`team.proposal.questions.${name}`)}
      onBack={current > 0 ? () => setCurrent(current - 1) : undefined}
      header={
        <StepTrack
          steps={STEPS.map((step) => t(`team.proposal.steps.${step.name}`))}
          current={current}
        />
      }
    >
      <Body control={control} />
      {current < STEPS.length - 1 ? (
        <BottomAction
          label={t('team.proposal.next')}
          needsNetwork={false}
          blockedBy={name === 'place' && !pin && t('manage.place.putPin')}
          note={note && t(note)}
          onPress={goToNextStep}
        />
      ) : (
        <BottomAction label={t('team.application.send')} loading={sending} onPress={submit} />
      )}
    </Page>
  );
}
