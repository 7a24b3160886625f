import type { VenueDetail } from '@samobranka/core/contract/venues';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import { CardBones, PagedList } from '../../../src/components';
import { ReadOnlyDish } from '../../orders/dish/ReadOnlyDish';
import { PostCard } from '../../posts/PostCard';
import { PromotionCard } from '../../posts/PromotionCard';
import { RatingSummary } from '../../reviews/RatingSummary';
import { ReviewCard } from '../../reviews/ReviewCard';
import { Overview } from './Overview';
import type { VenueTabs } from './useVenueTabs';

interface TabListProps extends Pick<ScrollViewProps, 'onScroll'> {
  venue: VenueDetail;
  tabs: VenueTabs;
  /** The photos, the heading and the tabs themselves. */
  header: ReactElement;
}

/** The whole screen is one list, so that a long menu or years of reviews draw only what shows. */
export function TabList({ venue, tabs, ...list }: TabListProps): ReactElement {
  const { t } = useTranslation();
  const nothing = (what: 'noMenu' | 'noNews' | 'noReviews'): { title: string; text: string } => ({
    title: t(`discovery.venue.${what}.title`),
    text: t(`discovery.venue.${what}.text`),
  });

  switch (tabs.current) {
    case 'overview':
      return (
        <PagedList
          {...list}
          query={tabs.promotions}
          row={(post) => <PromotionCard post={post} />}
          empty={<></>}
          skeleton={null}
          footer={<Overview venue={venue} tabs={tabs} />}
        />
      );
    case 'menu':
      return (
        <PagedList
          {...list}
          query={tabs.menu}
          sectionOf={(dish) => dish.category}
          row={(dish) => <ReadOnlyDish dish={dish} />}
          empty={nothing('noMenu')}
          skeleton={<CardBones picture={76} lines={3} />}
        />
      );
    case 'news':
      return (
        <PagedList
          {...list}
          query={tabs.news}
          row={(post) => <PostCard post={post} />}
          empty={{ ...nothing('noNews'), illustration: 'megaphone' }}
        />
      );
    case 'reviews':
      return (
        <PagedList
          {...list}
          query={tabs.reviews}
          row={(review, index) => (
            <>
              {index === 0 && <RatingSummary venueId={venue.id} />}
              <ReviewCard review={review} />
            </>
          )}
          empty={{ ...nothing('noReviews'), illustration: 'star' }}
        />
      );
  }
}
