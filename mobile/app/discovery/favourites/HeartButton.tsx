import type { VenueCard } from '@samobranka/core/contract/venues';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Heart, IconButton, Pulse } from '../../../src/components';
import { useFavourite } from './useFavourite';

interface HeartButtonProps {
  venue: Pick<VenueCard, 'id' | 'name'>;
  variant?: 'floating';
  style?: StyleProp<ViewStyle>;
}

export function HeartButton({ venue, ...look }: HeartButtonProps): ReactElement {
  const { t } = useTranslation();
  const { saved, toggleSaved } = useFavourite(venue.id);
  return (
    <IconButton
      role="checkbox"
      aria-checked={saved}
      label={t('discovery.favourites.heart', { name: venue.name })}
      icon={
        <Pulse on={saved}>
          <Heart filled={saved} />
        </Pulse>
      }
      haptic
      onPress={toggleSaved}
      {...look}
    />
  );
}
