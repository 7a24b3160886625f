import { paymentRoutes, type SavedCard } from '@samobranka/core/contract/payments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Bone,
  Card,
  IconButton,
  Mark,
  Notice,
  Page,
  PagedList,
  Row,
  Text,
  useConfirm,
} from '../../../src/components';
import { usePages, useWrite } from '../../../src/hooks/requests';
import { useOnline } from '../../../src/hooks/useOnline';
import { cardTitle } from './card-title';

const CARD_HEIGHT = 160;

function BankCard({ card }: { card: SavedCard }): ReactElement {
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
    <Card variant="deep" padding="side" aria-label={cardTitle(t, card)} style={styles.card}>
      <Row justify="space-between">
        <Mark size={40} />
        <IconButton
          icon="trash-2"
          variant="muted"
          label={t('checkout.cards.remove')}
          disabled={!online || removal.isPending}
          onPress={remove}
        />
      </Row>
      <Text variant="headline">{cardTitle(t, card)}</Text>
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
        row={(card) => <BankCard card={card} />}
        skeleton={<Bone height={CARD_HEIGHT} />}
        footer={
          Boolean(cards.data?.length) && (
            <Notice tone="neutral" icon="shield" text={t('checkout.cards.security')} />
          )
        }
        empty={{
          illustration: 'card',
          title: t('checkout.cards.empty'),
          text: t('checkout.cards.emptyHint'),
        }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: CARD_HEIGHT, justifyContent: 'space-between' },
});
