import { useNavigation } from '@react-navigation/native';
import { postRoutes } from '@samobranka/core/contract/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardBones, PagedList } from '../../../src/components';
import { usePages } from '../../../src/hooks/requests';
import { VenuePostCard } from '../VenuePostCard';

export function Feed(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const feed = usePages(postRoutes.feed, {}, { keepOffline: true });
  return (
    <PagedList
      query={feed}
      row={(post) => <VenuePostCard post={post} />}
      skeleton={<CardBones picture={44} lines={4} />}
      empty={{
        illustration: 'megaphone',
        title: t('posts.feed.empty'),
        text: t('posts.feed.emptyText'),
        action: {
          label: t('posts.feed.find'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
        },
      }}
    />
  );
}
