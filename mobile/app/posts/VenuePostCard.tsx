import { useNavigation } from '@react-navigation/native';
import type { Post } from '@samobranka/core/contract/posts';
import type { ReactElement } from 'react';
import { Bone, Card, Row, Stack, Text, VenuePicture } from '../../src/components';
import { scaled } from '../../src/theme';
import { PostMetadata, PostSkeleton } from './PostCard';

const PICTURE_SIZE = 64;
const PREVIEW_LINES = 5;

/** A post's preview in a list of several venues. It opens the tab that shows the full text. */
export function VenuePostCard({ post }: { post: Post }): ReactElement {
  const navigation = useNavigation();
  const tab = post.kind === 'news' ? 'news' : 'overview';
  return (
    <Card gap="m" onPress={() => navigation.navigate('Venue', { venueId: post.venueId, tab })}>
      <Row gap="m">
        <VenuePicture venue={post.venue} size={PICTURE_SIZE} />
        <Stack gap="xxs" grow>
          <Text variant="control" tone="quiet" lines={1}>
            {post.venue.name}
          </Text>
          <Text variant="subheading">{post.title}</Text>
        </Stack>
      </Row>
      {post.body ? <Text lines={PREVIEW_LINES}>{post.body}</Text> : null}
      <PostMetadata post={post} />
    </Card>
  );
}

export function VenuePostSkeleton(): ReactElement {
  return (
    <PostSkeleton
      header={
        <Row gap="m">
          <Bone width={scaled(PICTURE_SIZE)} height={scaled(PICTURE_SIZE)} />
          <Stack gap="s" grow>
            <Bone width="40%" height={12} />
            <Bone width="80%" height={18} />
          </Stack>
        </Row>
      }
    />
  );
}
