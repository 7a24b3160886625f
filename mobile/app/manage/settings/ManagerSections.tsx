import { useNavigation } from '@react-navigation/native';
import { venueDate } from '@samobranka/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionTitle } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { useNow } from '../../../src/hooks/useNow';
import type { VenueProps } from '../form/SettingsPage';
import type { ManageParams } from '../params';
import { VatRow } from './VatRow';

export function ManagerSections({ venue }: VenueProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = venueDate(useNow(), venue.utcOffsetMinutes);
  const nextClosed = venue.closedDates.find((date) => date >= today);
  const open =
    (screen: Exclude<keyof ManageParams, 'ProposeVenue' | 'EditDish'> | 'TillKeys') => () =>
      navigation.navigate(screen);

  return (
    <>
      <SectionTitle title={t('manage.hub.venue')} />
      <RowGroup>
        <ListRow icon="edit-3" title={t('manage.about.title')} onPress={open('VenueAbout')} />
        <ListRow icon="map-pin" title={t('manage.place.title')} onPress={open('VenuePlace')} />
        <ListRow
          icon="image"
          title={t('manage.photos.title')}
          value={venue.photos.length > 0 ? String(venue.photos.length) : null}
          onPress={open('VenuePhotos')}
        />
        <ListRow icon="clock" title={t('manage.hours.title')} onPress={open('VenueHours')} />
        <ListRow
          icon="moon"
          title={t('manage.closedDates.title')}
          value={nextClosed && format.date(nextClosed)}
          onPress={open('ClosedDates')}
        />
      </RowGroup>

      <SectionTitle title={t('manage.hub.service')} />
      <RowGroup>
        <ListRow
          icon="calendar"
          title={t('manage.bookings.title')}
          value={venue.seats ? t('manage.hub.seats', { count: venue.seats }) : null}
          onPress={open('BookingSettings')}
        />
        <ListRow
          icon="shopping-bag"
          title={t('manage.preorders.title')}
          value={
            venue.acceptsPreorder
              ? t('manage.hub.minutes', { minutes: venue.prepMinutes })
              : t('manage.hub.off')
          }
          onPress={open('PreorderSettings')}
        />
        <ListRow
          icon="gift"
          title={t('manage.loyalty.title')}
          value={venue.loyaltyPartner ? format.percent(venue.bonusRatePct) : t('manage.hub.off')}
          onPress={open('LoyaltySettings')}
        />
        <VatRow venue={venue} />
        <ListRow icon="key" title={t('manage.hub.tills')} onPress={open('TillKeys')} />
      </RowGroup>
    </>
  );
}
