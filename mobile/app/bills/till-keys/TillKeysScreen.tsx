import { MAX_TILL_KEYS, tillRoutes, type TillKey } from '@samobranka/core/contract/tills';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomAction,
  Button,
  Card,
  CardBones,
  ListRow,
  Page,
  PagedList,
  Sheet,
  showSuccess,
  useConfirm,
} from '../../../src/components';
import { usePages, useWrite } from '../../../src/hooks/requests';
import { useFormat } from '../../../src/hooks/useFormat';
import { NewKey } from './NewKey';

function KeyCard({ till: { id, name, createdAt, lastBillAt } }: { till: TillKey }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const revoke = useWrite(tillRoutes.revoke, { onSuccess: () => showSuccess(t('tills.revoked')) });

  async function askAndRevoke(): Promise<void> {
    const question = t('tills.revokeQuestion', { returnObjects: true });
    if (await confirm({ ...question, danger: true })) revoke.mutate({ params: { id } });
  }

  return (
    <Card aria-label={name}>
      <ListRow
        icon="key"
        title={name}
        subtitle={
          lastBillAt
            ? t('tills.lastBill', { when: format.ago(lastBillAt).toLowerCase() })
            : t('tills.unused', { when: format.day(createdAt).toLowerCase() })
        }
      />
      <Button
        variant="secondary"
        compact
        needsNetwork
        label={t('tills.revoke')}
        loading={revoke.isPending}
        onPress={askAndRevoke}
      />
    </Card>
  );
}

export function TillKeysScreen(): ReactElement {
  const { t } = useTranslation();
  const keys = usePages(tillRoutes.list, {});
  const [creating, setCreating] = useState(false);
  const close = (): void => setCreating(false);
  return (
    <Page title={t('tills.title')} subtitle={t('tills.subtitle')}>
      <PagedList
        query={keys}
        row={(till) => <KeyCard till={till} />}
        skeleton={<CardBones count={2} button />}
        empty={{ illustration: 'key', title: t('tills.empty'), text: t('tills.emptyHint') }}
      />
      <BottomAction
        icon="plus"
        label={t('tills.newKey')}
        blockedBy={(keys.data?.length ?? 0) >= MAX_TILL_KEYS && t('tills.tooMany')}
        onPress={() => setCreating(true)}
      />
      <Sheet open={creating} onClose={close} title={t('tills.newKey')}>
        <NewKey onDone={close} />
      </Sheet>
    </Page>
  );
}
