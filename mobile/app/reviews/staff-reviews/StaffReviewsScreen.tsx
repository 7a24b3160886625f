import { staffReviewRoutes } from '@samobranka/core/contract/reviews';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardBones, Page, PagedList, PillSwitch } from '../../../src/components';
import { usePages } from '../../../src/hooks/requests';
import { useMe } from '../../../src/hooks/useMe';
import { RatingSummary } from '../RatingSummary';
import { StaffReviewCard } from './StaffReviewCard';

export function StaffReviewsScreen(): ReactElement {
  const { t } = useTranslation();
  const venue = useMe().data?.venue;
  const [withWish, setWithWish] = useState(false);
  const reviews = usePages(staffReviewRoutes.list, { query: { withWish } });
  const views = [
    { value: false, label: t('reviews.staff.all') },
    { value: true, label: t('reviews.staff.wishes') },
  ];

  return (
    <Page
      title={t('reviews.staff.title')}
      subtitle={venue?.name}
      header={<PillSwitch options={views} value={withWish} onChange={setWithWish} />}
    >
      <PagedList
        key={String(withWish)}
        query={reviews}
        header={venue && !withWish && <RatingSummary venueId={venue.id} />}
        row={(review) => <StaffReviewCard review={review} />}
        skeleton={<CardBones count={3} lines={3} button />}
        empty={{
          illustration: withWish ? 'envelope' : 'star',
          title: t(withWish ? 'reviews.staff.noWishes' : 'reviews.staff.empty'),
          text: t('reviews.staff.emptyText'),
        }}
      />
    </Page>
  );
}
