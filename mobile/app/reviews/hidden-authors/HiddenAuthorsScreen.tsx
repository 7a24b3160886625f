import { reviewRoutes, type HiddenAuthor } from '@samobranka/core/contract/reviews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Bone,
  Button,
  Card,
  Page,
  PagedList,
  Row,
  Stack,
  Text,
} from '../../../src/components';
import { usePages, useWrite } from '../../../src/hooks/requests';
import { AVATAR_SIZE } from '../ReviewText';

function HiddenAuthorCard({ author }: { author: HiddenAuthor }): ReactElement {
  const { t } = useTranslation();
  const show = useWrite(reviewRoutes.showAuthor);
  const name = author.name || t('reviews.nameless');
  return (
    <Card>
      <Row gap="m">
        <Avatar name={name} size={AVATAR_SIZE} />
        <Text variant="label" lines={1} grow>
          {name}
        </Text>
        <Button
          variant="secondary"
          label={t('reviews.hidden.show')}
          compact
          needsNetwork
          loading={show.isPending}
          onPress={() => show.mutate({ params: { id: author.id } })}
        />
      </Row>
    </Card>
  );
}

function HiddenAuthorSkeleton(): ReactElement[] {
  return Array.from({ length: 3 }, (_, index) => (
    <Card key={index}>
      <Row gap="m">
        <Bone round width={AVATAR_SIZE} height={AVATAR_SIZE} />
        <Stack grow>
          <Bone width="55%" />
        </Stack>
        <Bone width={84} height={44} />
      </Row>
    </Card>
  ));
}

export function HiddenAuthorsScreen(): ReactElement {
  const { t } = useTranslation();
  const authors = usePages(reviewRoutes.hiddenAuthors, {});
  return (
    <Page title={t('reviews.hidden.title')}>
      <PagedList
        query={authors}
        row={(author) => <HiddenAuthorCard author={author} />}
        skeleton={<HiddenAuthorSkeleton />}
        empty={{
          illustration: 'teapot',
          title: t('reviews.hidden.empty'),
          text: t('reviews.hidden.emptyText'),
        }}
      />
    </Page>
  );
}
