import { managementRoutes, venueLimits } from '@samobranka/core/contract/management';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomAction, EmptyState, Row, Scroll } from '../../../src/components';
import { useTheme } from '../../../src/theme';
import { SettingsPage, type VenueProps } from '../form/SettingsPage';
import { useFilePicker } from '../useFilePicker';
import { useVenueWrite } from '../useManagedVenue';
import { PhotoTile } from './PhotoTile';

function Photos({ venue: { photos } }: VenueProps): ReactElement {
  const { t } = useTranslation();
  const { space } = useTheme();
  const add = useVenueWrite(managementRoutes.addPhoto);
  const choosePhoto = useFilePicker('pickPhoto', ({ form }) => add.mutate({ body: form }));
  const max = venueLimits.photos;

  return (
    <>
      <Scroll>
        {photos.length === 0 ? (
          <EmptyState
            illustration="camera"
            title={t('manage.photos.none')}
            text={t('manage.photos.noneText')}
          />
        ) : (
          <Row wrap gap="none" justify="space-between" style={{ rowGap: space.m }}>
            {photos.map((photo, index) => (
              <PhotoTile key={photo.id} photo={photo} index={index} />
            ))}
          </Row>
        )}
      </Scroll>
      <BottomAction
        icon="plus"
        label={t('manage.photos.add')}
        note={photos.length > 0 ? t('manage.photos.used', { used: photos.length, max }) : null}
        blockedBy={photos.length >= max && t('manage.photos.full', { max })}
        loading={add.isPending}
        onPress={choosePhoto}
      />
    </>
  );
}

export function VenuePhotosScreen(): ReactElement {
  const { t } = useTranslation();
  return <SettingsPage title={t('manage.photos.title')} body={Photos} />;
}
