import { reviewRoutes } from '@samobranka/core/contract/reviews';
import { REVIEW_EDIT_DAYS } from '@samobranka/core/rules/reviews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import type { ScreenProps } from '../../navigation/params';
import { ReviewForm, SUBJECTS_AFFECTED_BY_REVIEW } from './ReviewForm';

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const { visitRef, venueName, stars } = route.params;
  const write = useWrite(reviewRoutes.write, { refreshes: SUBJECTS_AFFECTED_BY_REVIEW });
  return (
    <Page title={t('reviews.rate')} subtitle={venueName}>
      <ReviewForm
        initial={{ stars }}
        action={{
          label: t('reviews.form.send'),
          note: t('reviews.form.editable', { days: REVIEW_EDIT_DAYS }),
          loading: write.isPending,
        }}
        onSubmit={(content, then) => write.mutate({ body: { visitRef, ...content } }, then)}
      />
    </Page>
  );
}
