import { slotWatchRoutes, type SlotWatch } from '@samobranka/core/contract/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, ListRow } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useOnline } from '../../../src/hooks/useOnline';
import { useSeatingWords } from '../seating/useSeatingWords';

export function SlotWatchCard({ watch }: { watch: SlotWatch }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const words = useSeatingWords(watch.venue.utcOffsetMinutes);
  const stop = useWrite(slotWatchRoutes.stop);
  return (
    <Card>
      <ListRow
        icon="bell"
        title={t('bookings.full.waiting')}
        subtitle={`${watch.venue.name}\n${words.long(watch)}`}
        trailing={
          <IconButton
            icon="x"
            tone="quiet"
            label={t('bookings.full.stop')}
            disabled={!online || stop.isPending}
            onPress={() => stop.mutate({ params: { id: watch.id } })}
          />
        }
      />
    </Card>
  );
}
