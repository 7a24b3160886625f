import { managementRoutes } from '@samobranka/core/contract/management';
import type { Photo } from '@samobranka/core/contract/venue-brief';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, IconButton, Row, ServerPhoto, useConfirm } from '../../../src/components';
import { useOnline } from '../../../src/hooks/useOnline';
import { makeStyles } from '../../../src/theme';
import { useVenueWrite } from '../useManagedVenue';

/** The photo at index 0 is the cover. */
export function PhotoTile({ photo, index }: { photo: Photo; index: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const makeCover = useVenueWrite(managementRoutes.makeCover);
  const remove = useVenueWrite(managementRoutes.removePhoto);
  const disabled = !useOnline() || makeCover.isPending || remove.isPending;
  const isCover = index === 0;
  const params = { id: photo.id };

  async function askToRemove(): Promise<void> {
    const question = { title: t('manage.photos.removeQuestion'), confirmLabel: t('common.delete') };
    if (await confirm({ ...question, danger: true })) remove.mutate({ params });
  }

  return (
    <View style={[styles.tile, isCover && styles.cover]}>
      <ServerPhoto photo={photo} size={isCover ? 'large' : 'small'} />
      <Row justify="space-between" align="flex-end" padding="s">
        {isCover ? (
          <Badge tone="waiting" label={t('manage.photos.cover')} />
        ) : (
          <IconButton
            variant="floating"
            icon="star"
            label={t('manage.photos.makeCover', { number: index + 1 })}
            disabled={disabled}
            onPress={() => makeCover.mutate({ params })}
          />
        )}
        <IconButton
          variant="floating"
          icon="trash-2"
          label={t('manage.photos.remove', { number: index + 1 })}
          disabled={disabled}
          onPress={askToRemove}
        />
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  tile: {
    width: '48%',
    aspectRatio: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.muted,
  },
  cover: { width: '100%', aspectRatio: 1.6 },
}));
