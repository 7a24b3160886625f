import type { MenuImport } from '@samobranka/core/contract/menus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DishPicture,
  Icon,
  ListRow,
  Money,
  Row,
  RowGroup,
  SectionTitle,
  Stack,
  Text,
} from '../../../src/components';
import { dotted } from '../../../src/i18n/dotted';

const OUTCOME_ICONS = {
  added: { name: 'plus-circle', tone: 'good' },
  updated: { name: 'refresh-cw', tone: 'waiting' },
  unchanged: { name: 'check-circle', tone: 'quiet' },
  repeated: { name: 'copy', tone: 'quiet' },
  skipped: { name: 'x-circle', tone: 'bad' },
} as const;
const OUTCOMES = Object.keys(OUTCOME_ICONS) as (keyof typeof OUTCOME_ICONS)[];
const MORE_AT_ONCE = 100;

function Section({
  title,
  rows,
  first,
}: {
  title: string;
  rows: ReactElement[];
  first: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const [shown, setShown] = useState(first);
  if (rows.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        {rows.slice(0, shown)}
        {rows.length > shown && (
          <Button
            compact
            variant="plain"
            label={t('common.showMore')}
            onPress={() => setShown(shown + MORE_AT_ONCE)}
          />
        )}
      </RowGroup>
    </>
  );
}

function renderDishRow({
  id,
  name,
  category,
  weight,
  price,
  formerPrice,
}: MenuImport['dishes'][number]): ReactElement {
  return (
    <ListRow
      key={id}
      leading={<DishPicture name={name} category={category} size={40} />}
      title={name}
      subtitle={dotted([category, weight])}
      trailing={
        <Stack gap="none" align="flex-end">
          <Money amount={price} variant="strong" />
          {formerPrice !== null && formerPrice !== price && (
            <Money amount={formerPrice} variant="caption" decoration="line-through" />
          )}
        </Stack>
      }
    />
  );
}

export function ImportPreview({
  plan: { counts, dishes, remarks },
}: {
  plan: MenuImport;
}): ReactElement {
  const { t } = useTranslation();
  const remarkRows = remarks.map(({ row, sheet, value, reason, skipped }, index) => (
    <ListRow
      key={index}
      icon={skipped ? 'x-circle' : 'alert-circle'}
      tone={skipped ? 'bad' : 'waiting'}
      title={dotted([sheet, t(skipped ? 'menu.import.skippedRow' : 'menu.import.row', { row })])}
      subtitle={value ? t('menu.import.cell', { value, reason }) : reason}
    />
  ));

  return (
    <>
      <Card variant="deep" gap="xs">
        {OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) => (
          <Row key={outcome} accessible>
            <Icon {...OUTCOME_ICONS[outcome]} size={16} />
            <Text grow>{t(`menu.import.${outcome}`)}</Text>
            <Text variant="strong" tabular>
              {counts[outcome]}
            </Text>
          </Row>
        ))}
      </Card>
      <Section title={t('menu.import.remarks')} rows={remarkRows} first={5} />
      <Section
        title={t('menu.import.updated')}
        rows={dishes.filter((dish) => dish.formerPrice !== null).map(renderDishRow)}
        first={20}
      />
      <Section
        title={t('menu.import.added')}
        rows={dishes.filter((dish) => dish.formerPrice === null).map(renderDishRow)}
        first={20}
      />
    </>
  );
}
