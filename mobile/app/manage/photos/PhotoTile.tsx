import { managementRoutes } from '@samobranka/core/contract/management';
import type { Photo } from '@samobranka/core/contract/venue-brief';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, IconButton, Row, ServerPhoto, useConfirm } from '../../../src/components';
import { useOnline } from '../../../src/hooks/useOnline';
import { makeStyles } from '../../../src/theme';
import { useVenueWrite } from '../useManagedVenue';

/** The photo in the first place is the cover. */
export function PhotoTile({ photo, place }: { photo: Photo; place: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const makeCover = useVenueWrite(managementRoutes.makeCover);
  const remove = useVenueWrite(managementRoutes.removePhoto);
  const disabled = !useOnline() || makeCover.isPending || remove.isPending;
  const params = { id: photo.id };

  async function askToRemove(): Promise<void> {
    const question = { title: t('manage.photos.removeQuestion'), confirmLabel: t('common.delete') };
    if (await confirm({ ...question, danger: true })) remove.mutate({ params });
  }

  return (
    <View style={[styles.tile, place === 1 && styles.cover]}>
      <ServerPhoto photo={photo} size={place === 1 ? 'large' : 'small'} />
      <Row justify="space-between" align="flex-end" padding="s">
        {place === 1 ? (
          <Badge tone="waiting" label={t('manage.photos.cover')} />
        ) : (
          <IconButton
            variant="floating"
            icon="star"
            label={t('manage.photos.makeCover', { place })}
            disabled={disabled}
            onPress={() => makeCover.mutate({ params })}
          />
        )}
        <IconButton
          variant="floating"
          icon="trash-2"
          label={t('manage.photos.remove', { place })}
          disabled={disabled}
          onPress={askToRemove}
        />
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  tile: {
    width: '47.5%',
    aspectRatio: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.muted,
  },
  cover: { width: '100%', aspectRatio: 1.6 },
}));
