import type { Review } from '@samobranka/core/contract/reviews';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Row, Stack, Stars, Text } from '../../src/components';
import { useFormat } from '../../src/hooks/useFormat';
import { dotted } from '../../src/i18n/dotted';
import { makeStyles } from '../../src/theme';

interface ReviewTextProps extends PropsWithChildren {
  review: Review;
  /** Stands after the stars. */
  menu?: ReactNode;
}

/** A review as everybody sees it, with the venue's reply. */
export function ReviewText({ review, menu, children }: ReviewTextProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const author = review.authorName || t('reviews.nameless');
  const when = [format.day(review.createdAt), review.edited && t('reviews.edited')];

  return (
    <Card aria-label={`${t('reviews.form.text')}: ${author}`}>
      <Row>
        <Avatar name={author} size={34} />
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

const useStyles = makeStyles(({ colors, space }) => ({
  reply: { borderLeftWidth: space.xxs, borderLeftColor: colors.accentFill, paddingLeft: space.m },
}));
