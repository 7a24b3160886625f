import type { VenueCard } from '@samobranka/core/contract/venues';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Star, Text } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { dotted } from '../../../src/i18n/dotted';

interface RatedFactsProps {
  venue: Pick<VenueCard, 'ratingAvg' | 'ratingCount'>;
  facts: (string | null | false)[];
}

/** «★ 4,8 · 350 м · 5 мин пешком». A venue that nobody has rated shows the facts alone. */
export function RatedFacts({ venue, facts }: RatedFactsProps): ReactElement | null {
  const { t } = useTranslation();
  const rating = useFormat().rating(venue.ratingAvg);
  const isRated = venue.ratingCount > 0;
  if (!isRated && !facts.some(Boolean)) return null;
  return (
    <Row gap="xs" align="flex-start">
      {isRated && (
        <Row gap="xs" accessible role="img" aria-label={t('discovery.rated', { rating })}>
          <Star />
          <Text variant="action">{rating}</Text>
          <Text variant="caption">·</Text>
        </Row>
      )}
      <Text variant="caption">{dotted(facts)}</Text>
    </Row>
  );
}
