import { useNavigation } from '@react-navigation/native';
import {
  MAX_REVIEW_LENGTH,
  MAX_WISH_LENGTH,
  reviewContent,
  type ReviewContent,
} from '@samobranka/core/contract/reviews';
import type { Subject } from '@samobranka/core/contract/route';
import type { PropsWithChildren, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Bone,
  BottomAction,
  Card,
  Field,
  Row,
  Scroll,
  showSuccess,
  Stack,
  Star,
  StarPicker,
  Text,
  useLeaveGuard,
} from '../../../src/components';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';

const STAR_SIZE = 38;

/** A saved review also shows on its visit and in its venue's rating. */
export const SUBJECTS_AFFECTED_BY_REVIEW: Subject[] = ['bookings', 'preorders', 'bills', 'venues'];

interface ReviewFormProps extends PropsWithChildren {
  initial: ReviewContent;
  action: { label: string; note: string; loading: boolean };
  onSubmit: (content: ReviewContent, then: { onSuccess: () => void }) => void;
}

/** Children go above the fields. */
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
        {children}
        <Card padding="l">
          <Stack gap="s" align="center">
            <Text variant="heading">{t('reviews.form.question')}</Text>
            <StarPicker value={stars.value} size={STAR_SIZE} onChange={stars.onChange} />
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
      </Scroll>
      <BottomAction
        {...action}
        onPress={handleSubmit((content) => onSubmit(content, { onSuccess }))}
      />
    </>
  );
}

export function ReviewFormSkeleton(): ReactElement {
  return (
    <>
      <Card padding="l">
        <Stack gap="l" align="center">
          <Bone width="50%" height={20} />
          <Row>
            {Array.from({ length: 5 }, (_, index) => (
              <Star key={index} size={STAR_SIZE} tone="skeleton" />
            ))}
          </Row>
          <Bone width="25%" />
        </Stack>
      </Card>
      <Bone height={112} />
      <Bone width="70%" height={12} />
      <Bone height={112} />
      <Bone width="80%" height={12} />
    </>
  );
}
