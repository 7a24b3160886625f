import { applicantComment } from '@samobranka/core/contract/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Field, MainAction } from '../../../src/components';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useVenueInputs } from '../form/useVenueInputs';
import { useApply } from './useApply';
import { VerificationHint } from './VerificationHint';

const claim = z.object({ comment: applicantComment });

export function ClaimForm({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation();
  const inputs = useVenueInputs();
  const { control, handleSubmit } = useSchemaForm(claim, { defaultValues: { comment: '' } });
  const { send, sending } = useApply();
  return (
    <>
      <VerificationHint />
      <Field control={control} name="comment" {...inputs.comment} />
      <MainAction
        label={t('team.application.send')}
        loading={sending}
        onPress={handleSubmit(({ comment }) => send({ venueId, comment }))}
      />
    </>
  );
}
