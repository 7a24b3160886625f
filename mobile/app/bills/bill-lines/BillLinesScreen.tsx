import type { MenuItem } from '@samobranka/core/contract/menus';
import { MAX_BILL_LINES, newBill, staffBillRoutes } from '@samobranka/core/contract/staff-bills';
import { formatRoubles, totalOf } from '@samobranka/core/rules/money';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomAction,
  CardBones,
  Field,
  Page,
  PagedList,
  SearchInput,
  useLeaveGuard,
} from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { haptics } from '../../../src/services/haptics';
import { newId } from '../../../src/services/new-id';
import type { ScreenProps } from '../../navigation/params';
import { tableTitle } from '../wording';
import { MenuRow } from './MenuRow';
import { TypedLines } from './TypedLines';
import { useDraft } from './useDraft';
import { useMenuSearch } from './useMenuSearch';

const tableForm = newBill.pick({ table: true });

export function BillLinesScreen({ route, navigation }: ScreenProps<'BillLines'>): ReactElement {
  const existing = route.params;
  const { t } = useTranslation();
  const [id] = useState(() => existing?.billId ?? newId());
  const [draft, put] = useDraft();
  const { menu, dishes, search, setSearch } = useMenuSearch();
  const { control, handleSubmit } = useSchemaForm(tableForm, {
    defaultValues: { table: existing?.table ?? '' },
  });
  const listRef = useRef<FlashListRef<MenuItem>>(null);
  const markSaved = useLeaveGuard(draft.length > 0);

  function onSuccess(): void {
    haptics.success();
    markSaved();
    navigation.goBack();
  }
  const open = useWrite(staffBillRoutes.open, { onSuccess });
  const add = useWrite(staffBillRoutes.addLines, { onSuccess });
  const lines = draft.map(({ key, isTyped, ...line }) => line);

  function saveLines({ table }: { table: string }): void {
    if (existing) add.mutate({ params: { id }, body: { lines } });
    else open.mutate({ body: { id, table, lines } });
  }

  // The field and its error are in the list header, which may be scrolled out of view.
  const scrollToTableField = (): void => listRef.current?.scrollToTop();

  const action = t(existing ? 'bills.draft.addToBill' : 'bills.board.open');
  const isEmpty = lines.length === 0;
  const tooMany =
    lines.length > MAX_BILL_LINES && t('bills.draft.tooMany', { most: MAX_BILL_LINES });
  return (
    <Page
      title={existing ? tableTitle(t, existing.table) : t('bills.draft.title')}
      header={
        <SearchInput label={t('bills.draft.search')} value={search} onChangeText={setSearch} />
      }
    >
      <PagedList
        ref={listRef}
        query={menu}
        items={dishes}
        sectionOf={(item) => item.category}
        row={(item) => (
          <MenuRow
            item={item}
            qty={draft.find(({ key }) => key === item.id)?.qty ?? 0}
            onChange={put}
          />
        )}
        skeleton={<CardBones picture={44} />}
        empty={{
          illustration: search ? 'magnifier' : 'plate',
          title: t(search ? 'bills.draft.notFound' : 'bills.draft.noMenu'),
          text: t('bills.draft.typeInstead'),
        }}
        header={
          <>
            {!existing && <Field control={control} name="table" label={t('bills.draft.table')} />}
            <TypedLines
              lines={draft.filter((line) => line.isTyped)}
              search={search}
              onChange={put}
            />
          </>
        }
      />
      <BottomAction
        label={isEmpty ? action : `${action} · ${formatRoubles(totalOf(lines))}`}
        note={t('bills.draft.count', { count: lines.length })}
        blockedBy={isEmpty ? t('bills.draft.chooseFirst') : tooMany}
        loading={open.isPending || add.isPending}
        onPress={() => handleSubmit(saveLines, scrollToTableField)()}
      />
    </Page>
  );
}
