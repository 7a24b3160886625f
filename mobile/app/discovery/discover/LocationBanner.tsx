import { cityAt, isNearCity } from '@samobranka/core/catalogue/cities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../src/components';
import { useLanguage } from '../../../src/hooks/useLanguage';
import { useCity } from '../useCity';
import { useLocate, useLocationAccess, usePosition } from '../usePosition';

/** Says why the list starts from the city's centre, whenever it does. */
export function LocationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { city, choose } = useCity();
  const access = useLocationAccess();
  const position = usePosition();
  const locate = useLocate();

  if (access && access !== 'granted') {
    const label = t(access === 'blocked' ? 'common.openSettings' : 'discovery.location.allow');
    return (
      <Notice
        icon="map-pin"
        text={t('discovery.location.off')}
        action={{ label, onPress: locate }}
      />
    );
  }
  if (position === null) {
    return (
      <Notice
        icon="map-pin"
        text={t('discovery.location.lost')}
        action={{ label: t('common.retry'), onPress: locate }}
      />
    );
  }
  if (!position || isNearCity(position, city)) return null;

  const here = cityAt(position);
  const action = here && {
    label: t('discovery.location.switchCity', { name: here.name[language] }),
    onPress: () => choose(here.id),
  };
  return <Notice icon="map-pin" text={t('discovery.location.far')} action={action} />;
}
