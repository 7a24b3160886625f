import { paymentRoutes, type SavedCard } from '@samobranka/core/contract/payments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CardBones,
  IconButton,
  ListRow,
  Page,
  PagedList,
  useConfirm,
} from '../../../src/components';
import { usePages, useWrite } from '../../../src/hooks/requests';
import { useOnline } from '../../../src/hooks/useOnline';
import { cardTitle } from './card-title';

function CardRow({ card }: { card: SavedCard }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const online = useOnline();
  const removal = useWrite(paymentRoutes.removeCard);

  async function remove(): Promise<void> {
    const title = t('checkout.cards.removeTitle', { card: cardTitle(t, card) });
    if (await confirm({ title, confirmLabel: t('common.delete'), danger: true })) {
      removal.mutate({ params: { id: card.id } });
    }
  }

  return (
    <Card>
      <ListRow
        icon="credit-card"
        title={cardTitle(t, card)}
        trailing={
          <IconButton
            icon="trash-2"
            tone="bad"
            label={t('checkout.cards.remove')}
            disabled={!online || removal.isPending}
            onPress={remove}
          />
        }
      />
    </Card>
  );
}

export function SavedCardsScreen(): ReactElement {
  const { t } = useTranslation();
  const cards = usePages(paymentRoutes.savedCards, {});
  return (
    <Page title={t('checkout.cards.title')}>
      <PagedList
        query={cards}
        row={(card) => <CardRow card={card} />}
        skeleton={<CardBones count={2} lines={1} />}
        empty={{
          illustration: 'card',
          title: t('checkout.cards.empty'),
          text: t('checkout.cards.emptyHint'),
        }}
      />
    </Page>
  );
}
