import type { Post } from '@samobranka/core/contract/posts';
import { venueDate } from '@samobranka/core/rules/time';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Bone, Card, Row, Stack, Text } from '../../src/components';
import { useFormat } from '../../src/hooks/useFormat';
import { useNow } from '../../src/hooks/useNow';

function PostBadge({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, validUntil, venue } = post;
  const today = venueDate(useNow(), venue.utcOffsetMinutes);
  if (validUntil && validUntil < today) return <Badge label={t('posts.staff.ended')} />;

  const until = validUntil && t('posts.until', { date: format.date(validUntil) });
  return (
    <Badge
      tone={kind === 'promotion' ? 'waiting' : 'neutral'}
      label={[t(`posts.kind.${kind}`), until].filter(Boolean).join(' ')}
    />
  );
}

/** The post's kind, end date and age. */
export function PostMetadata({ post }: { post: Post }): ReactElement {
  const format = useFormat();
  return (
    <Row wrap justify="space-between">
      <PostBadge post={post} />
      <Text variant="caption">{format.ago(post.createdAt)}</Text>
    </Row>
  );
}

/** A post where its venue is already known. */
export function PostCard({ post, children }: PropsWithChildren<{ post: Post }>): ReactElement {
  return (
    <Card aria-label={post.title} gap="m">
      <Stack gap="xs">
        <Text variant="subheading">{post.title}</Text>
        {post.body ? <Text>{post.body}</Text> : null}
      </Stack>
      <PostMetadata post={post} />
      {children}
    </Card>
  );
}

interface PostSkeletonProps {
  /** Replaces the title's placeholder. */
  header?: ReactNode;
  footer?: ReactNode;
}

export function PostSkeleton({ header, footer }: PostSkeletonProps): ReactElement[] {
  return Array.from({ length: 3 }, (_, index) => (
    <Card key={index} gap="m">
      {header ?? <Bone width="60%" height={18} />}
      <Stack gap="s">
        <Bone height={12} />
        <Bone width="70%" height={12} />
      </Stack>
      <Row justify="space-between">
        <Bone round width={110} height={22} />
        <Bone width={64} height={12} />
      </Row>
      {footer}
    </Card>
  ));
}
