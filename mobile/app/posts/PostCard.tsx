import type { Post } from '@samobranka/core/contract/posts';
import { venueDate } from '@samobranka/core/rules/time';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Stack, Text } from '../../src/components';
import { useFormat } from '../../src/hooks/useFormat';
import { useNow } from '../../src/hooks/useNow';

function Validity({ post }: { post: Post }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, validUntil, venue } = post;
  const today = venueDate(useNow(), venue.utcOffsetMinutes);
  if (kind === 'news' && !validUntil) return null;
  if (validUntil && validUntil < today) return <Badge label={t('posts.staff.ended')} />;

  const until = validUntil && t('posts.until', { date: format.date(validUntil) });
  return (
    <Badge
      tone={kind === 'promotion' ? 'waiting' : 'neutral'}
      label={[t(`posts.kind.${kind}`), until].filter(Boolean).join(' ')}
    />
  );
}

export function PostText({ post }: { post: Post }): ReactElement {
  return (
    <>
      <Stack gap="xs">
        <Text variant="subheading">{post.title}</Text>
        {post.body ? <Text>{post.body}</Text> : null}
      </Stack>
      <Validity post={post} />
    </>
  );
}

/** A post where its venue is already known. */
export function PostCard({ post, children }: PropsWithChildren<{ post: Post }>): ReactElement {
  const format = useFormat();
  return (
    <Card aria-label={post.title}>
      <Text variant="caption">{format.ago(post.createdAt)}</Text>
      <PostText post={post} />
      {children}
    </Card>
  );
}
