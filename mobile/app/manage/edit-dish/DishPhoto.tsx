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

function CurrentPicture({
  control,
  stored,
}: Pick<DishPhotoProps, 'control' | 'stored'>): ReactElement {
  const [name, category] = useWatch({ control, name: ['name', 'category'] });
  return <DishPicture name={name} category={category} photo={stored} size={SIDE} />;
}

export function DishPhoto({ control, stored, value, onChange }: DishPhotoProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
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
          <CurrentPicture control={control} stored={kept} />
        )}
        <Stack grow>
          <Button
            compact
            variant="secondary"
            icon={hasPhoto ? undefined : 'camera'}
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
