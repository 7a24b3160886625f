import { useNavigation } from '@react-navigation/native';
import { staffPostRoutes } from '@samobranka/core/contract/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomAction, PagedList } from '../../../src/components';
import { usePages } from '../../../src/hooks/requests';
import { useMe } from '../../../src/hooks/useMe';
import { StaffReviewsLink } from '../../reviews/staff-reviews/StaffReviewsLink';
import { StaffPostCard, StaffPostSkeleton } from './StaffPostCard';

export function StaffPosts(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const posts = usePages(staffPostRoutes.list, {});
  const venueId = useMe().data?.venueId;
  if (!venueId) return null;

  return (
    <>
      <PagedList
        query={posts}
        inline={!posts.data}
        header={<StaffReviewsLink venueId={venueId} />}
        row={(post) => <StaffPostCard post={post} />}
        skeleton={<StaffPostSkeleton />}
        empty={{
          illustration: 'megaphone',
          title: t('posts.staff.empty'),
          text: t('posts.staff.emptyText'),
        }}
      />
      <BottomAction
        icon="plus"
        label={t('posts.staff.write')}
        onPress={() => navigation.navigate('PostEditor', { venueId })}
      />
    </>
  );
}
