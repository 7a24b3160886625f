import { managementRoutes, venueLimits } from '@samobranka/core/contract/management';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { BottomAction, EmptyState, Row, Scroll } from '../../../src/components';
import { useDevice } from '../../../src/hooks/services';
import { SettingsPage, type VenueProps } from '../form/SettingsPage';
import { useVenueWrite } from '../useManagedVenue';
import { PhotoTile } from './PhotoTile';

function Photos({ venue: { photos } }: VenueProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useDevice();
  const add = useVenueWrite(managementRoutes.addPhoto);
  const max = venueLimits.photos;

  async function choosePhoto(): Promise<void> {
    try {
      const photo = await files.pickPhoto();
      if (photo) add.mutate({ body: photo.form });
    } catch {
      toast.error(t('manage.photos.notOpened'));
    }
  }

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
          <Row wrap gap="m" justify="space-between">
            {photos.map((photo, index) => (
              <PhotoTile key={photo.id} photo={photo} place={index + 1} />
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
