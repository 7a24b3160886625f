import type { Photo } from '@samobranka/core/contract/venue-brief';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, DishPicture, IconButton, Row, Stack } from '../../../src/components';
import { makeStyles, scaled } from '../../../src/theme';
import { useFilePicker } from '../useFilePicker';
import type { DishForm, PhotoChoice } from './useSaveDish';

const SIDE = 64;

interface DishPhotoProps {
  control: Control<DishForm>;
  stored?: Photo | null;
  value: PhotoChoice;
  onChange: (choice: PhotoChoice) => void;
}

export function DishPhoto({ control, stored, value, onChange }: DishPhotoProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useWatch({ control, name: 'name' });
  const choose = useFilePicker('pickPhoto', onChange);
  const picked = typeof value === 'object' ? value : null;
  const kept = value === 'keep' ? stored : null;
  const hasPhoto = Boolean(picked ?? kept);

  return (
    <Card padding="m">
      <Row gap="m">
        {picked ? (
          <Image
            source={{ uri: picked.uri }}
            accessibilityLabel={t('menu.dish.newPhoto')}
            style={styles.preview}
          />
        ) : (
          <DishPicture name={name} photo={kept} size={SIDE} />
        )}
        <Stack grow>
          <Button
            compact
            variant="secondary"
            label={t(hasPhoto ? 'menu.dish.changePhoto' : 'manage.photos.add')}
            onPress={choose}
          />
        </Stack>
        {hasPhoto && (
          <IconButton
            icon="x"
            tone="quiet"
            label={t('menu.dish.removePhoto')}
            onPress={() => onChange('remove')}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  preview: { width: scaled(SIDE), height: scaled(SIDE), borderRadius: radius.control },
}));
