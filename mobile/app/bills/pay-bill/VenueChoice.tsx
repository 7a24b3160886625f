import { MAX_SEARCH_LENGTH, venueRoutes, type VenueCard } from '@samobranka/core/contract/venues';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChoiceList,
  ListRow,
  Loaded,
  SearchInput,
  Sheet,
  Text,
  VenuePicture,
} from '../../../src/components';
import { usePages, type PagedQuery } from '../../../src/hooks/requests';
import { useWhereabouts } from '../../discovery/useWhereabouts';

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
  const found = useNearestVenues({ q: search.trim() || undefined });
  return (
    <>
      <SearchInput
        label={t('bills.find.searchVenue')}
        maxLength={MAX_SEARCH_LENGTH}
        value={search}
        onChangeText={setSearch}
      />
      <Loaded query={found} inline>
        {(venues) =>
          venues.length === 0 ? (
            <Text tone="quiet">{t('bills.find.noVenues')}</Text>
          ) : (
            <ChoiceList
              options={venues.map((option) => ({
                value: option.id,
                label: option.name,
                hint: option.address,
                leading: <VenuePicture venue={option} size={40} />,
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

export function VenueChoice({ venue, onChoose }: VenueChoiceProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Card>
        <ListRow
          leading={venue && <VenuePicture venue={venue} size={44} />}
          title={venue?.name ?? t('bills.find.whereAreYou')}
          subtitle={venue?.address}
          value={venue && t('bills.find.otherVenue')}
          onPress={() => setOpen(true)}
        />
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
