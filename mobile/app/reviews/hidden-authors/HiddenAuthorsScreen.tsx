import { reviewRoutes, type HiddenAuthor } from '@samobranka/core/contract/reviews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Card, CardBones, ListRow, Page, PagedList } from '../../../src/components';
import { usePages, useWrite } from '../../../src/hooks/requests';

function HiddenAuthorCard({ author }: { author: HiddenAuthor }): ReactElement {
  const { t } = useTranslation();
  const show = useWrite(reviewRoutes.showAuthor);
  const name = author.name || t('reviews.nameless');
  return (
    <Card>
      <ListRow
        leading={<Avatar name={name} size={34} />}
        title={name}
        trailing={
          <Button
            variant="secondary"
            label={t('reviews.hidden.show')}
            compact
            needsNetwork
            loading={show.isPending}
            onPress={() => show.mutate({ params: { id: author.id } })}
          />
        }
      />
    </Card>
  );
}

export function HiddenAuthorsScreen(): ReactElement {
  const { t } = useTranslation();
  const authors = usePages(reviewRoutes.hiddenAuthors, {});
  return (
    <Page title={t('reviews.hidden.title')}>
      <PagedList
        query={authors}
        row={(author) => <HiddenAuthorCard author={author} />}
        skeleton={<CardBones picture={34} lines={1} />}
        empty={{
          illustration: 'teapot',
          title: t('reviews.hidden.empty'),
          text: t('reviews.hidden.emptyText'),
        }}
      />
    </Page>
  );
}
