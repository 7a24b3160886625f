import {
  photoPath,
  type Photo,
  type PhotoSize,
  type VenueBrief,
} from '@samobranka/core/contract/venue-brief';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../hooks/services';
import { scaled, useTheme } from '../../theme';
import { gradients, type GradientName } from '../../theme/colors';
import { Row } from '../layout/Stack';
import { drawingOfDish, drawingOfVenue, type Drawing, type PicturedVenue } from './drawings';
import { Illustration } from './Illustration';

/** Fills its parent. A blurred copy stands in while it loads. */
export function ServerPhoto({ photo, size }: { photo: Photo; size: PhotoSize }): ReactElement {
  const { apiUrl } = useDevice();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Image
        source={{ uri: apiUrl + photoPath(photo.id, size) }}
        placeholder={{ uri: photo.placeholder }}
        placeholderContentFit="cover"
        recyclingKey={photo.id}
        transition={200}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

function Ground({
  gradient,
  children,
}: PropsWithChildren<{ gradient: GradientName }>): ReactElement {
  const { scheme } = useTheme();
  return (
    <LinearGradient
      colors={gradients[gradient][scheme]}
      start={[0, 0]}
      end={[1, 1]}
      style={[StyleSheet.absoluteFill, styles.centre]}
    >
      {children}
    </LinearGradient>
  );
}

interface PictureProps {
  photo: Photo | null | undefined;
  drawing: Drawing;
  size: number;
}

function Picture({ photo, drawing: [illustration, gradient], size }: PictureProps): ReactElement {
  const { radius } = useTheme();
  const side = scaled(size);
  return (
    <View style={{ width: side, height: side, borderRadius: radius.control, overflow: 'hidden' }}>
      {photo ? (
        <ServerPhoto photo={photo} size="small" />
      ) : (
        <Ground gradient={gradient}>
          <Illustration name={illustration} size={Math.round(side * 0.68)} />
        </Ground>
      )}
    </View>
  );
}

interface VenuePictureProps {
  venue: PicturedVenue & Pick<VenueBrief, 'cover'>;
  size?: number;
}

export function VenuePicture({ venue, size = 52 }: VenuePictureProps): ReactElement {
  return <Picture photo={venue.cover} drawing={drawingOfVenue(venue)} size={size} />;
}

interface DishPictureProps {
  name: string;
  category?: string;
  photo?: Photo | null;
  size?: number;
}

export function DishPicture({ name, category, photo, size = 72 }: DishPictureProps): ReactElement {
  return <Picture photo={photo} drawing={drawingOfDish(name, category)} size={size} />;
}

/** Fills its parent with the dish's illustration, for a dish that has no photo. */
export function DishBanner({
  name,
  category,
}: Pick<DishPictureProps, 'name' | 'category'>): ReactElement {
  const [illustration, gradient] = drawingOfDish(name, category);
  return (
    <Ground gradient={gradient}>
      <Illustration name={illustration} size={scaled(128)} />
    </Ground>
  );
}

/** Fills its parent with a laid table, for a venue that has no photos. */
export function VenueBanner(venue: PicturedVenue): ReactElement {
  const [dish, gradient] = drawingOfVenue(venue);
  return (
    <Ground gradient={gradient}>
      <Row gap="side" align="flex-end" style={styles.table}>
        <Illustration name={dish === 'soup' ? 'pie' : 'soup'} size={scaled(60)} />
        <Illustration name={dish} size={scaled(128)} />
        <Illustration name={dish === 'teapot' ? 'cake' : 'teapot'} size={scaled(60)} />
      </Row>
    </Ground>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  table: { marginTop: scaled(28) },
});
