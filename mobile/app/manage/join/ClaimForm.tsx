import { applicantComment, MAX_COMMENT_LENGTH } from '@samobranka/core/contract/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Field, MainAction, Text } from '../../../src/components';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useApply } from './useApply';

const claim = z.object({ comment: applicantComment });

export function ClaimForm({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(claim, { defaultValues: { comment: '' } });
  const { send, sending } = useApply();
  return (
    <>
      <Text tone="quiet">{t('team.application.check')}</Text>
      <Field
        control={control}
        name="comment"
        label={t('team.application.comment')}
        placeholder={t('team.application.commentExample')}
        maxLength={MAX_COMMENT_LENGTH}
        multiline
      />
      <MainAction
        label={t('team.application.send')}
        loading={sending}
        onPress={handleSubmit(({ comment }) => send({ venueId, comment }))}
      />
    </>
  );
}
