import { streetAddress } from '@samobranka/core/catalogue/cities';
import { venueRoutes, type VenueCard } from '@samobranka/core/contract/venues';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CardBones,
  ChoiceList,
  EmptyState,
  Icon,
  ListRow,
  Loaded,
  Row,
  Sheet,
  Stack,
  Text,
  VenuePicture,
} from '../../../src/components';
import { usePages, type PagedQuery } from '../../../src/hooks/requests';
import { SearchField } from '../../discovery/discover/SearchField';
import { useWhereabouts } from '../../discovery/useWhereabouts';

export const VENUE_PICTURE_SIZE = 44;

/** The venues that take payments, nearest first. */
export function useNearestVenues({
  q,
  enabled,
}: {
  q?: string;
  enabled?: boolean;
}): PagedQuery<VenueCard> {
  const { city, origin } = useWhereabouts();
  const query = { city: city.id, ...origin, hasStaff: true, q };
  return usePages(venueRoutes.list, { query }, { enabled, keepPrevious: true });
}

interface VenueChoiceProps {
  venue: VenueCard | undefined;
  onChoose: (venue: VenueCard) => void;
}

function VenueSearch({ venue, onChoose }: VenueChoiceProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const results = useNearestVenues({ q: search || undefined });
  return (
    <>
      <SearchField onSearch={setSearch} />
      <Loaded query={results} skeleton={<CardBones picture={VENUE_PICTURE_SIZE} />} inline>
        {(venues) =>
          venues.length === 0 ? (
            <EmptyState
              illustration="magnifier"
              title={t('bills.find.noVenues')}
              text={t('bills.find.noVenuesHint')}
            />
          ) : (
            <ChoiceList
              options={venues.map((option) => ({
                value: option.id,
                label: option.name,
                hint: streetAddress(option),
                leading: <VenuePicture venue={option} size={VENUE_PICTURE_SIZE} />,
              }))}
              value={venue?.id}
              onChange={(chosenId) => venues.filter(({ id }) => id === chosenId).forEach(onChoose)}
            />
          )
        }
      </Loaded>
    </>
  );
}

function SelectedVenue({ venue }: { venue: VenueCard }): ReactElement {
  return (
    <Row gap="m">
      <VenuePicture venue={venue} size={VENUE_PICTURE_SIZE} />
      <Stack gap="none" grow>
        <Text variant="label" lines={2}>
          {venue.name}
        </Text>
        <Text variant="caption" lines={1}>
          {streetAddress(venue)}
        </Text>
      </Stack>
      <Icon name="chevron-down" size={18} tone="quiet" />
    </Row>
  );
}

export function VenueChoice({ venue, onChoose }: VenueChoiceProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Card
        aria-label={venue && t('bills.find.changeVenue', { venue: venue.name })}
        onPress={() => setOpen(true)}
      >
        {venue ? (
          <SelectedVenue venue={venue} />
        ) : (
          <ListRow
            icon="map-pin"
            title={t('bills.find.whereAreYou')}
            trailing={<Icon name="chevron-down" size={18} tone="quiet" />}
          />
        )}
      </Card>
      <Sheet tall open={open} onClose={() => setOpen(false)} title={t('bills.find.whereAreYou')}>
        <VenueSearch
          venue={venue}
          onChoose={(chosen) => {
            setOpen(false);
            onChoose(chosen);
          }}
        />
      </Sheet>
    </>
  );
}
