import { useNavigation } from '@react-navigation/native';
import { staffPostRoutes, type Post } from '@samobranka/core/contract/posts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bone, Button, Row, showSuccess, Stack, useConfirm } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { PostCard, PostSkeleton } from '../PostCard';

export function StaffPostCard({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const withdraw = useWrite(staffPostRoutes.withdraw, {
    refreshes: ['venues'],
    onSuccess: () => showSuccess(t('posts.staff.withdrawn')),
  });

  async function askAndWithdraw(): Promise<void> {
    const question = { ...t('posts.staff.withdrawal', { returnObjects: true }), danger: true };
    if (await confirm(question)) withdraw.mutate({ params: { id: post.id } });
  }

  const look = { variant: 'secondary', compact: true, grow: true, needsNetwork: true } as const;
  return (
    <PostCard post={post}>
      <Row wrap>
        <Button
          {...look}
          label={t('common.edit')}
          onPress={() => navigation.navigate('PostEditor', { venueId: post.venueId, post })}
        />
        <Button
          {...look}
          label={t('posts.staff.withdraw')}
          loading={withdraw.isPending}
          onPress={askAndWithdraw}
        />
      </Row>
    </PostCard>
  );
}

export function StaffPostSkeleton(): ReactElement {
  const button = (
    <Stack grow>
      <Bone height={44} />
    </Stack>
  );
  return (
    <PostSkeleton
      footer={
        <Row>
          {button}
          {button}
        </Row>
      }
    />
  );
}
