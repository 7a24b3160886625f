import { groupDigits } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bone, Card, ProgressBar, Row, Skeleton, Stack, Text } from '../../src/components';
import { useFormat } from '../../src/hooks/useFormat';
import { AverageStars } from './AverageStars';
import type { RatingQuery } from './useRating';

export function RatingSkeleton(): ReactElement {
  return (
    <Card>
      <Row gap="l">
        <Bone width={72} height={72} />
        <Stack gap="m" padding="xs" grow>
          {Array.from({ length: 5 }, (_, index) => (
            <Bone key={index} height={8} />
          ))}
        </Stack>
      </Row>
    </Card>
  );
}

/** The average with its breakdown by stars. Nothing until the venue has a review. */
export function RatingSummary({ query }: { query: RatingQuery }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const rating = query.data;
  if (query.isLoading) {
    return (
      <Skeleton>
        <RatingSkeleton />
      </Skeleton>
    );
  }
  if (!rating?.ratingCount) return null;
  const { ratingAvg, ratingCount, breakdown } = rating;

  return (
    <Card aria-label={t('common.rating')}>
      <Row gap="l">
        <Stack gap="xs" align="center">
          <Text variant="display">{format.rating(ratingAvg)}</Text>
          <AverageStars average={ratingAvg} />
          <Text variant="caption">{t('reviews.count', { count: ratingCount })}</Text>
        </Stack>
        <Row grow>
          <Stack gap="xxs" grow>
            {breakdown.map(({ stars, count }) => (
              <Row key={stars}>
                <Text variant="caption" tabular aria-hidden>
                  {stars}
                </Text>
                <Stack grow>
                  <ProgressBar
                    tone="accentFill"
                    label={`${t('common.stars', { count: stars })}: ${count}`}
                    value={count / ratingCount}
                  />
                </Stack>
              </Row>
            ))}
          </Stack>
          <Stack gap="xxs" align="flex-end" aria-hidden>
            {breakdown.map(({ stars, count }) => (
              <Text key={stars} variant="caption" tabular>
                {groupDigits(count)}
              </Text>
            ))}
          </Stack>
        </Row>
      </Row>
    </Card>
  );
}
