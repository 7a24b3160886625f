import { useNavigation } from '@react-navigation/native';
import { postRoutes } from '@samobranka/core/contract/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../src/components';
import { usePages } from '../../../src/hooks/requests';
import { VenuePostCard, VenuePostSkeleton } from '../VenuePostCard';

export function Feed(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const feed = usePages(postRoutes.feed, {}, { keepOffline: true });
  return (
    <PagedList
      query={feed}
      row={(post) => <VenuePostCard post={post} />}
      skeleton={<VenuePostSkeleton />}
      empty={{
        illustration: 'megaphone',
        title: t('posts.feed.empty'),
        text: t('posts.feed.emptyText'),
        action: {
          label: t('discovery.findVenue'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
        },
      }}
    />
  );
}
