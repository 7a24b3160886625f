import { staffReviewRoutes } from '@samobranka/core/contract/reviews';
import type { VenueBrief } from '@samobranka/core/contract/venue-brief';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bone, Page, PagedList, PillSwitch } from '../../../src/components';
import { usePages } from '../../../src/hooks/requests';
import { useMe } from '../../../src/hooks/useMe';
import { RatingSummary } from '../RatingSummary';
import { ReviewSkeleton } from '../ReviewText';
import { useRating } from '../useRating';
import { StaffReviewCard } from './StaffReviewCard';

function VenueReviews({ venue }: { venue: VenueBrief }): ReactElement {
  const { t } = useTranslation();
  const rating = useRating(venue.id);
  const [withWish, setWithWish] = useState(false);
  const reviews = usePages(staffReviewRoutes.list, { query: { withWish } });
  const views = [
    { value: false, label: t('reviews.staff.all') },
    { value: true, label: t('reviews.staff.wishes') },
  ];

  return (
    <Page
      title={t('reviews.staff.title')}
      subtitle={venue.name}
      header={<PillSwitch options={views} value={withWish} onChange={setWithWish} />}
    >
      <PagedList
        key={String(withWish)}
        query={reviews}
        header={!withWish && <RatingSummary query={rating} />}
        headerQueries={[rating]}
        row={(review) => <StaffReviewCard review={review} />}
        skeleton={
          <ReviewSkeleton>
            <Bone height={44} />
          </ReviewSkeleton>
        }
        empty={{
          illustration: withWish ? 'envelope' : 'star',
          title: t(withWish ? 'reviews.staff.noWishes' : 'reviews.staff.empty'),
          text: t('reviews.staff.emptyText'),
        }}
      />
    </Page>
  );
}

export function StaffReviewsScreen(): ReactElement {
  const { t } = useTranslation();
  const venue = useMe().data?.venue;
  // `venue` becomes null if the user is removed from the team while this screen is open.
  return venue ? <VenueReviews venue={venue} /> : <Page title={t('reviews.staff.title')} />;
}
