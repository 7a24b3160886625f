import type { MenuImport } from '@samobranka/core/contract/menus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  ListRow,
  Money,
  Row,
  RowGroup,
  SectionTitle,
  Stack,
} from '../../../src/components';
import { dotted } from '../../../src/i18n/dotted';

const TONES = {
  added: 'good',
  updated: 'waiting',
  unchanged: 'neutral',
  repeated: 'neutral',
  skipped: 'bad',
} as const;
const OUTCOMES = Object.keys(TONES) as (keyof typeof TONES)[];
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

function dishRow({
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
      <Row wrap>
        {OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) => (
          <Badge
            key={outcome}
            tone={TONES[outcome]}
            label={`${t(`menu.import.${outcome}`)}: ${counts[outcome]}`}
          />
        ))}
      </Row>
      <Section title={t('menu.import.remarks')} rows={remarkRows} first={5} />
      <Section
        title={t('menu.import.updated')}
        rows={dishes.filter((dish) => dish.formerPrice !== null).map(dishRow)}
        first={20}
      />
      <Section
        title={t('menu.import.added')}
        rows={dishes.filter((dish) => dish.formerPrice === null).map(dishRow)}
        first={20}
      />
    </>
  );
}
