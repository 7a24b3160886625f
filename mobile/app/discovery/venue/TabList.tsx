import type { VenueDetail } from '@samobranka/core/contract/venues';
import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, RefCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import { Bone, Card, CardBones, Illustration, ListRow, PagedList } from '../../../src/components';
import { DISH_PICTURE } from '../../orders/dish/DishCard';
import { ReadOnlyDish } from '../../orders/dish/ReadOnlyDish';
import { PostCard, PostSkeleton } from '../../posts/PostCard';
import { PromotionCard } from '../../posts/PromotionCard';
import { RatingSkeleton, RatingSummary } from '../../reviews/RatingSummary';
import { ReviewCard } from '../../reviews/ReviewCard';
import { ReviewSkeleton } from '../../reviews/ReviewText';
import { useFavourite } from '../favourites/useFavourite';
import { Overview } from './Overview';
import type { VenueTabs } from './useVenueTabs';

const EMPTY_ILLUSTRATIONS = { menu: 'plate', news: 'megaphone', reviews: 'star' } as const;

interface EmptyTabProps {
  tab: keyof typeof EMPTY_ILLUSTRATIONS;
  /** Replaces the tab's default text. */
  text?: string;
}

/** Lower than `EmptyState`, so that it fits between the venue's header and its actions. */
function EmptyTab({ tab, text }: EmptyTabProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        leading={<Illustration name={EMPTY_ILLUSTRATIONS[tab]} size={48} />}
        title={t(`discovery.venue.empty.${tab}.title`)}
        subtitle={text ?? t(`discovery.venue.empty.${tab}.text`)}
      />
    </Card>
  );
}

function EmptyNewsTab({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation();
  const { saved } = useFavourite(venueId);
  const text = saved ? t('discovery.venue.empty.news.savedText') : undefined;
  return <EmptyTab tab="news" text={text} />;
}

export type TabListRef = Pick<FlashListRef<unknown>, 'scrollToOffset'>;

interface TabListProps extends Pick<ScrollViewProps, 'onScroll'> {
  /** A callback, because a ref object cannot hold lists of different item types. */
  ref: RefCallback<TabListRef>;
  venue: VenueDetail;
  tabs: VenueTabs;
  /** The photos, the heading and the tabs themselves. */
  header: ReactElement;
}

/** The whole screen is one list, so that a long menu or years of reviews draw only what shows. */
export function TabList({ venue, tabs, ...list }: TabListProps): ReactElement {
  switch (tabs.current) {
    case 'overview':
      return (
        <PagedList
          {...list}
          inline
          query={tabs.promotions}
          headerQueries={tabs.overviewQueries}
          row={(post) => <PromotionCard post={post} />}
          empty={<></>}
          skeleton={venue.hasPromotions && <CardBones count={1} />}
          footer={<Overview venue={venue} tabs={tabs} />}
        />
      );
    case 'menu':
      return (
        <PagedList
          {...list}
          inline
          query={tabs.menu}
          sectionOf={(dish) => dish.category}
          row={(dish) => <ReadOnlyDish dish={dish} />}
          empty={<EmptyTab tab="menu" />}
          skeleton={
            <>
              <Bone width="35%" height={20} />
              <CardBones picture={DISH_PICTURE} lines={3} />
            </>
          }
        />
      );
    case 'news':
      return (
        <PagedList
          {...list}
          inline
          query={tabs.news}
          row={(post) => <PostCard post={post} />}
          empty={<EmptyNewsTab venueId={venue.id} />}
          skeleton={<PostSkeleton />}
        />
      );
    case 'reviews':
      return (
        <PagedList
          {...list}
          inline
          query={tabs.reviews}
          headerQueries={[tabs.rating]}
          row={(review, index) => (
            <>
              {index === 0 && <RatingSummary query={tabs.rating} />}
              <ReviewCard review={review} />
            </>
          )}
          empty={<EmptyTab tab="reviews" />}
          skeleton={
            <>
              {venue.ratingCount > 0 && <RatingSkeleton />}
              <ReviewSkeleton />
            </>
          }
        />
      );
  }
}
