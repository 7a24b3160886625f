import { managementRoutes } from '@samobranka/core/contract/management';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Switch } from '../../../src/components';
import { useOnline } from '../../../src/hooks/useOnline';
import type { VenueProps } from '../form/SettingsPage';
import { useVenueWrite } from '../useManagedVenue';

function PauseSwitch({
  venue,
  of,
}: VenueProps & { of: 'bookingsPaused' | 'preordersPaused' }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const pause = useVenueWrite(managementRoutes.pause);
  const paused = pause.isPending ? Boolean(pause.variables.body[of]) : venue[of];
  return (
    <Switch
      label={t(`manage.pauses.${of}`)}
      hint={t(paused ? 'manage.pauses.on' : 'manage.pauses.off')}
      value={paused}
      disabled={!online || pause.isPending}
      onChange={(value) => pause.mutate({ body: { [of]: value } })}
    />
  );
}

export function Pauses({ venue }: VenueProps): ReactElement {
  return (
    <RowGroup>
      <PauseSwitch venue={venue} of="bookingsPaused" />
      {venue.acceptsPreorder && <PauseSwitch venue={venue} of="preordersPaused" />}
    </RowGroup>
  );
}
