import { cityById } from '@samobranka/core/catalogue/cities';
import { postRoutes } from '@samobranka/core/contract/posts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, PagedList, PillSwitch } from '../../../src/components';
import { usePages } from '../../../src/hooks/requests';
import { useLanguage } from '../../../src/hooks/useLanguage';
import type { ScreenProps } from '../../navigation/params';
import { VenuePostCard, VenuePostSkeleton } from '../VenuePostCard';
import { PrivilegeCard, PrivilegeSkeleton } from './PrivilegeCard';

const VIEWS = ['promotions', 'privileges'] as const;

export function PromotionsScreen({ navigation, route }: ScreenProps<'Promotions'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { city } = route.params;
  const promotions = usePages(postRoutes.promotions, { query: { city } });
  const privileges = usePages(postRoutes.privileges, { query: { city } });
  const [chosen, choose] = useState<(typeof VIEWS)[number]>();
  const view = chosen ?? (promotions.data?.length === 0 ? 'privileges' : 'promotions');
  const findVenueAction = { label: t('discovery.findVenue'), onPress: () => navigation.goBack() };

  return (
    <Page
      title={t('posts.offers.title')}
      subtitle={cityById(city)?.name[language]}
      header={
        <PillSwitch
          options={VIEWS.map((value) => ({ value, label: t(`posts.offers.${value}`) }))}
          value={view}
          onChange={choose}
        />
      }
    >
      {view === 'promotions' && (
        <PagedList
          query={promotions}
          row={(post) => <VenuePostCard post={post} />}
          skeleton={<VenuePostSkeleton />}
          empty={{
            illustration: 'cake',
            title: t('posts.offers.noPromotions'),
            text: t('posts.offers.noPromotionsText'),
            action: findVenueAction,
          }}
        />
      )}
      {view === 'privileges' && (
        <PagedList
          query={privileges}
          row={(privilege) => <PrivilegeCard privilege={privilege} />}
          skeleton={<PrivilegeSkeleton />}
          empty={{
            illustration: 'gift',
            title: t('posts.offers.noPrivileges'),
            text: t('posts.offers.noPrivilegesText'),
            action: findVenueAction,
          }}
        />
      )}
    </Page>
  );
}
