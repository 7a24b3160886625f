import type { FullReview, Review } from '@samobranka/core/contract/reviews';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Bone, Card, Notice, Row, Stack, Stars, Text } from '../../src/components';
import { useFormat } from '../../src/hooks/useFormat';
import { dotted } from '../../src/i18n/dotted';
import { makeStyles } from '../../src/theme';

export const AVATAR_SIZE = 34;

interface ReviewTextProps extends PropsWithChildren {
  review: Review | FullReview;
  /** Stands after the stars. */
  menu?: ReactNode;
}

/** A review with the venue's reply. The server sends `wish` only to its author and to staff. */
export function ReviewText({ review, menu, children }: ReviewTextProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const author = review.authorName || t('reviews.nameless');
  const when = [format.day(review.createdAt), review.edited && t('reviews.edited')];

  return (
    <Card aria-label={`${t('reviews.form.text')}: ${author}`}>
      <Row>
        <Avatar name={author} size={AVATAR_SIZE} />
        <Stack gap="none" grow>
          <Text variant="strong" lines={1}>
            {author}
          </Text>
          <Text variant="caption">{dotted(when)}</Text>
        </Stack>
        <Stars value={review.stars} />
        {menu}
      </Row>
      {review.text ? <Text>{review.text}</Text> : null}
      {'wish' in review && review.wish && (
        <Notice icon="lock" title={t('reviews.privateWish')} text={review.wish} />
      )}
      {review.reply && (
        <Stack gap="xxs" style={styles.reply}>
          <Text variant="control" tone="accent">
            {t('reviews.venueReply')}
          </Text>
          <Text>{review.reply}</Text>
        </Stack>
      )}
      {children}
    </Card>
  );
}

/** Children are repeated at the bottom of each card. */
export function ReviewSkeleton({
  count = 3,
  children,
}: PropsWithChildren<{ count?: number }>): ReactElement[] {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index} gap="m">
      <Row>
        <Bone round width={AVATAR_SIZE} height={AVATAR_SIZE} />
        <Stack gap="s" grow>
          <Bone width="45%" />
          <Bone width="30%" height={12} />
        </Stack>
        <Bone width={72} />
      </Row>
      <Bone height={12} />
      <Bone width="65%" height={12} />
      {children}
    </Card>
  ));
}

const useStyles = makeStyles(({ colors, space }) => ({
  reply: { borderLeftWidth: space.xxs, borderLeftColor: colors.accentFill, paddingLeft: space.m },
}));
