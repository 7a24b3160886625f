import { streetAddress } from '@samobranka/core/catalogue/cities';
import { venueRoutes, type VenueCard } from '@samobranka/core/contract/venues';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomAction,
  Card,
  CardBones,
  Chip,
  ListRow,
  Page,
  PagedList,
  Row,
  Sheet,
  Text,
  VenuePicture,
} from '../../../src/components';
import { usePages } from '../../../src/hooks/requests';
import { useLanguage } from '../../../src/hooks/useLanguage';
import { CityPicker } from '../../discovery/CityPicker';
import { SearchField } from '../../discovery/discover/SearchField';
import { useCity } from '../../discovery/useCity';
import type { ScreenProps } from '../../navigation/params';
import { ClaimForm } from './ClaimForm';

export function JoinVenueScreen({ navigation }: ScreenProps<'JoinVenue'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { city } = useCity();
  const [name, setName] = useState('');
  const [choosingCity, setChoosingCity] = useState(false);
  const [claimed, setClaimed] = useState<VenueCard | null>(null);
  const venues = usePages(
    venueRoutes.list,
    { query: { city: city.id, q: name } },
    { keepPrevious: true },
  );

  return (
    <Page
      title={t('team.join.title')}
      header={<SearchField label={t('team.join.search')} onSearch={setName} />}
    >
      <PagedList
        query={venues}
        header={
          <Row wrap justify="space-between">
            <Text tone="quiet">{t('team.join.lookFirst')}</Text>
            <Chip
              role="button"
              icon="chevron-down"
              label={city.name[language]}
              onPress={() => setChoosingCity(true)}
            />
          </Row>
        }
        row={(venue) => (
          <Card>
            <ListRow
              leading={<VenuePicture venue={venue} />}
              title={venue.name}
              subtitle={streetAddress(venue)}
              onPress={() => setClaimed(venue)}
            />
          </Card>
        )}
        skeleton={<CardBones count={6} picture={52} />}
        empty={{
          illustration: 'magnifier',
          title: t('team.join.notListed'),
          text: t('team.join.notListedText'),
        }}
      />
      <BottomAction
        icon="plus"
        label={t('team.join.propose')}
        needsNetwork={false}
        onPress={() => navigation.navigate('ProposeVenue', { name })}
      />
      <CityPicker open={choosingCity} onClose={() => setChoosingCity(false)} />
      {claimed && (
        <Sheet
          open
          title={claimed.name}
          subtitle={streetAddress(claimed)}
          onClose={() => setClaimed(null)}
        >
          <ClaimForm venueId={claimed.id} />
        </Sheet>
      )}
    </Page>
  );
}
