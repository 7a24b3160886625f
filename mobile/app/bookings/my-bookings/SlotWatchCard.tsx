import { slotWatchRoutes, type SlotWatch } from '@samobranka/core/contract/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconButton } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useOnline } from '../../../src/hooks/useOnline';
import { useSeatingWords } from '../seating/useSeatingWords';
import { StatusRow } from './StatusRow';
import { VenueLink } from './VenueLink';

export function SlotWatchCard({ watch }: { watch: SlotWatch }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const words = useSeatingWords(watch.venue.utcOffsetMinutes);
  const stop = useWrite(slotWatchRoutes.stop);
  return (
    <Card>
      <StatusRow icon="bell" tone="waiting" label={t('bookings.full.waiting')}>
        <IconButton
          icon="x"
          tone="quiet"
          label={t('bookings.full.stop')}
          disabled={!online || stop.isPending}
          onPress={() => stop.mutate({ params: { id: watch.id } })}
        />
      </StatusRow>
      <VenueLink venue={watch.venue} caption={words.long(watch)} />
    </Card>
  );
}
