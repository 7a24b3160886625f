import { useNavigation } from '@react-navigation/native';
import type { Post } from '@samobranka/core/contract/posts';
import type { ReactElement } from 'react';
import { Card, Icon, ListRow, VenuePicture } from '../../src/components';
import { useFormat } from '../../src/hooks/useFormat';
import { PostText } from './PostCard';

/** A post among those of other venues. It opens its own. */
export function VenuePostCard({ post }: { post: Post }): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Card onPress={() => navigation.navigate('Venue', { venueId: post.venueId })}>
      <ListRow
        leading={<VenuePicture venue={post.venue} size={44} />}
        title={post.venue.name}
        subtitle={format.ago(post.createdAt)}
        trailing={<Icon name="chevron-right" tone="quiet" />}
      />
      <PostText post={post} />
    </Card>
  );
}
