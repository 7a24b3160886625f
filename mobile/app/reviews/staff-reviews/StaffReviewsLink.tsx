import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Illustration, ListRow } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { useRating } from '../useRating';

export function StaffReviewsLink({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const rating = useRating(venueId).data;
  const summary = rating?.ratingCount
    ? `${format.rating(rating.ratingAvg)} · ${t('reviews.count', { count: rating.ratingCount })}`
    : rating && t('reviews.staff.empty');

  return (
    <Card padding="m">
      <ListRow
        leading={<Illustration name="star" size={36} />}
        title={t('reviews.staff.title')}
        subtitle={summary ?? t('reviews.staff.linkHint')}
        onPress={() => navigation.navigate('StaffReviews')}
      />
    </Card>
  );
}
