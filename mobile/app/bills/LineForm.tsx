import { lineFields, MAX_LINE_QTY, type LineFields } from '@samobranka/core/contract/staff-bills';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, MainAction, MoneyField, RowGroup } from '../../src/components';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { CountRow } from './CountRow';

interface LineFormProps {
  line: Partial<LineFields>;
  action: string;
  loading?: boolean;
  needsNetwork?: boolean;
  onSubmit: (line: LineFields) => void;
}

export function LineForm({ line, action, onSubmit, ...button }: LineFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(lineFields, {
    defaultValues: { qty: 1, ...line },
  });
  const { value: qty, onChange: setQty } = useController({ control, name: 'qty' }).field;
  return (
    <>
      <Field control={control} name="name" label={t('bills.line.name')} />
      <MoneyField control={control} name="price" label={t('bills.line.price')} />
      <RowGroup gap="xs">
        <CountRow
          label={t('bills.line.qty')}
          min={1}
          max={MAX_LINE_QTY}
          value={qty}
          onChange={setQty}
        />
      </RowGroup>
      <MainAction {...button} label={action} onPress={handleSubmit((fields) => onSubmit(fields))} />
    </>
  );
}
