import { useNavigation } from '@react-navigation/native';
import {
  MAX_REVIEW_LENGTH,
  MAX_WISH_LENGTH,
  reviewContent,
  type ReviewContent,
} from '@samobranka/core/contract/reviews';
import type { PropsWithChildren, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  BottomAction,
  Card,
  Field,
  Scroll,
  showSuccess,
  Stack,
  StarPicker,
  Text,
  useLeaveGuard,
} from '../../../src/components';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';

interface ReviewFormProps extends PropsWithChildren {
  initial: ReviewContent;
  action: { label: string; note: string; loading: boolean };
  onSubmit: (content: ReviewContent, then: { onSuccess: () => void }) => void;
}

export function ReviewForm({ initial, action, onSubmit, children }: ReviewFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, formState, handleSubmit } = useSchemaForm(reviewContent, {
    defaultValues: { stars: initial.stars, text: initial.text ?? '', wish: initial.wish ?? '' },
  });
  const stars = useController({ control, name: 'stars' }).field;
  const allowLeaving = useLeaveGuard(formState.isDirty);

  function onSuccess(): void {
    showSuccess(t('reviews.form.thanks'));
    allowLeaving();
    navigation.goBack();
  }

  return (
    <>
      <Scroll>
        <Card padding="l">
          <Stack gap="s" align="center">
            <Text variant="heading">{t('reviews.form.question')}</Text>
            <StarPicker value={stars.value} size={38} onChange={stars.onChange} />
            <Text variant="label" tone="accent" aria-live="polite">
              {t('reviews.form.verdicts', { returnObjects: true })[stars.value - 1]}
            </Text>
          </Stack>
        </Card>
        <Field
          control={control}
          name="text"
          label={t('reviews.form.text')}
          hint={t('reviews.form.textHint')}
          maxLength={MAX_REVIEW_LENGTH}
          multiline
        />
        <Field
          control={control}
          name="wish"
          label={t('reviews.form.wish')}
          hint={t('reviews.form.wishHint')}
          maxLength={MAX_WISH_LENGTH}
          multiline
        />
        {children}
      </Scroll>
      <BottomAction
        {...action}
        onPress={handleSubmit((content) => onSubmit(content, { onSuccess }))}
      />
    </>
  );
}
