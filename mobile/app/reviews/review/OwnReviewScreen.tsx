import { reviewRoutes, type FullReview } from '@samobranka/core/contract/reviews';
import { editDeadline, mayEditReview, REVIEW_EDIT_DAYS } from '@samobranka/core/rules/reviews';
import { venueDate } from '@samobranka/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Notice, Page, Scroll } from '../../../src/components';
import { useRead, useWrite } from '../../../src/hooks/requests';
import { useFormat } from '../../../src/hooks/useFormat';
import { useNow } from '../../../src/hooks/useNow';
import type { ScreenProps } from '../../navigation/params';
import { ReviewText } from '../ReviewText';
import { ReviewForm, ReviewFormSkeleton, SUBJECTS_AFFECTED_BY_REVIEW } from './ReviewForm';

function EditableReview({ review }: { review: FullReview }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const edit = useWrite(reviewRoutes.edit, { refreshes: SUBJECTS_AFFECTED_BY_REVIEW });
  const deadline = editDeadline(review);
  const date = format.date(venueDate(deadline, -deadline.getTimezoneOffset()));

  return (
    <ReviewForm
      initial={review}
      action={{
        label: t('common.save'),
        note: t('reviews.form.editableUntil', { time: format.time(deadline), date }),
        loading: edit.isPending,
      }}
      onSubmit={(body, then) => edit.mutate({ params: { id: review.id }, body }, then)}
    >
      {review.reply && (
        <Notice icon="message-circle" title={t('reviews.venueReply')} text={review.reply} />
      )}
    </ReviewForm>
  );
}

function SettledReview({ review }: { review: FullReview }): ReactElement {
  const { t } = useTranslation();
  if (review.removed) return <EmptyState illustration="star" title={t('reviews.form.removed')} />;
  return (
    <Scroll>
      <ReviewText review={review} />
      <Notice tone="neutral" text={t('reviews.form.settled', { days: REVIEW_EDIT_DAYS })} />
    </Scroll>
  );
}

export function OwnReviewScreen({ route }: ScreenProps<'OwnReview'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  // Never from the cache: the form starts from what it is first given.
  const own = useRead(reviewRoutes.own, { params: { id: route.params.reviewId } }, { gcTime: 0 });
  return (
    <Page title={t('reviews.yours')} subtitle={route.params.venueName}>
      <Loaded query={own} skeleton={<ReviewFormSkeleton />}>
        {(review) =>
          mayEditReview(review, now) && !review.removed ? (
            <EditableReview key={review.id} review={review} />
          ) : (
            <SettledReview review={review} />
          )
        }
      </Loaded>
    </Page>
  );
}
