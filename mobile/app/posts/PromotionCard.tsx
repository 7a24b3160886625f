import type { Post } from '@samobranka/core/contract/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '../../src/components';
import { useFormat } from '../../src/hooks/useFormat';
import { dotted } from '../../src/i18n/dotted';

/** A current promotion at the top of its venue's page. */
export function PromotionCard({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const until = post.validUntil && t('posts.until', { date: format.date(post.validUntil) });
  const terms = dotted([post.body, until]);
  return (
    <Card variant="offer" gap="xxs">
      <Text variant="subheading">{post.title}</Text>
      {terms ? (
        <Text variant="caption" tone="waiting">
          {terms}
        </Text>
      ) : null}
    </Card>
  );
}
