import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, PillSwitch } from '../../../src/components';
import { Feed } from '../../posts/feed/Feed';
import { SavedVenues } from './SavedVenues';

const SECTIONS = ['venues', 'feed'] as const;

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('venues');
  const title = t('discovery.favourites.title');
  const options = SECTIONS.map((value) => ({ value, label: t(`discovery.favourites.${value}`) }));
  return (
    <Page
      title={title}
      header={<PillSwitch label={title} options={options} value={section} onChange={setSection} />}
    >
      {section === 'venues' ? <SavedVenues /> : <Feed />}
    </Page>
  );
}
