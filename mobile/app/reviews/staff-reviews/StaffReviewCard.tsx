import {
  MAX_REVIEW_LENGTH,
  reviewReply,
  staffReviewRoutes,
  type FullReview,
} from '@samobranka/core/contract/reviews';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, MainAction, Sheet, Text, useConfirm } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { ReviewText } from '../ReviewText';

function ReplyForm({ review, onDone }: { review: FullReview; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const params = { id: review.id };
  const { control, handleSubmit } = useSchemaForm(reviewReply, {
    defaultValues: { text: review.reply ?? '' },
  });
  const publish = useWrite(staffReviewRoutes.reply, { onSuccess: onDone });
  const remove = useWrite(staffReviewRoutes.removeReply, { onSuccess: onDone });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      ...t('reviews.staff.replyRemoval', { returnObjects: true }),
      danger: true,
    });
    if (isConfirmed) remove.mutate({ params });
  }

  return (
    <>
      {review.text ? (
        <Text tone="quiet" lines={3}>
          {review.text}
        </Text>
      ) : null}
      <Field
        control={control}
        name="text"
        label={t('reviews.venueReply')}
        hint={t('reviews.staff.replyHint')}
        maxLength={MAX_REVIEW_LENGTH}
        multiline
      />
      <MainAction
        label={t('reviews.staff.publishReply')}
        loading={publish.isPending}
        onPress={handleSubmit((body) => publish.mutate({ params, body }))}
      />
      {review.reply && (
        <Button
          variant="danger"
          label={t('reviews.staff.removeReply')}
          needsNetwork
          loading={remove.isPending}
          onPress={confirmRemoval}
        />
      )}
    </>
  );
}

export function StaffReviewCard({ review }: { review: FullReview }): ReactElement {
  const { t } = useTranslation();
  const [replying, setReplying] = useState(false);
  const close = (): void => setReplying(false);
  const action = t(review.reply ? 'reviews.staff.editReply' : 'reviews.staff.reply');
  return (
    <ReviewText review={review}>
      <Button variant="secondary" label={action} compact onPress={() => setReplying(true)} />
      <Sheet open={replying} onClose={close} title={action} subtitle={review.authorName}>
        <ReplyForm review={review} onDone={close} />
      </Sheet>
    </ReviewText>
  );
}
