import { useNavigation } from '@react-navigation/native';
import type { Seating } from '@samobranka/core/contract/bookings';
import type { VenueDetail } from '@samobranka/core/contract/venues';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomAction, Button, Row } from '../../../src/components';
import { dial } from '../../../src/services/hand-off';

export function VenueActions({
  venue,
  wanted,
}: {
  venue: VenueDetail;
  wanted?: Seating;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: venueId, phone } = venue;

  if (!venue.hasStaff) {
    return phone ? (
      <BottomAction
        icon="phone"
        label={t('discovery.venue.call')}
        needsNetwork={false}
        onPress={() => dial(phone)}
      />
    ) : null;
  }
  return (
    <BottomAction
      label={t('discovery.venue.book')}
      blockedBy={venue.bookingsPaused && t('discovery.venue.bookingsPaused')}
      note={
        venue.acceptsPreorder && venue.preordersPaused ? t('discovery.venue.preordersPaused') : null
      }
      onPress={() => navigation.navigate('BookingForm', { venueId, wanted })}
    >
      <Row wrap>
        {venue.acceptsPreorder && (
          <Button
            variant="secondary"
            compact
            grow
            icon="shopping-bag"
            label={t('discovery.venue.preorder')}
            disabled={venue.preordersPaused}
            onPress={() => navigation.navigate('Menu', { venueId })}
          />
        )}
        <Button
          variant="secondary"
          compact
          grow
          icon="maximize"
          label={t('discovery.venue.payBill')}
          onPress={() => navigation.navigate('PayBill', { venueId })}
        />
      </Row>
    </BottomAction>
  );
}
