import { MAX_LINE_QTY } from '@samobranka/core/contract/staff-bills';
import { formatRoubles } from '@samobranka/core/rules/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Sheet } from '../../../src/components';
import { newId } from '../../../src/services/new-id';
import { CountRow } from '../CountRow';
import { LineForm } from '../LineForm';
import type { DraftLine, PutLine } from './useDraft';

interface TypedLinesProps {
  lines: DraftLine[];
  /** What the waiter searched for, which most likely names the missing dish. */
  search: string;
  onChange: PutLine;
}

/** Lines that are not on the menu. */
export function TypedLines({ lines, search, onChange }: TypedLinesProps): ReactElement {
  const { t } = useTranslation();
  const [typing, setTyping] = useState(false);
  return (
    <>
      {lines.length > 0 && (
        <Card>
          {lines.map((line) => (
            <CountRow
              key={line.key}
              label={line.name}
              hint={formatRoubles(line.price)}
              value={line.qty}
              max={MAX_LINE_QTY}
              onChange={(qty) => onChange({ ...line, qty })}
            />
          ))}
        </Card>
      )}
      <Button
        variant="secondary"
        compact
        icon="edit-3"
        label={t('bills.draft.ownLine')}
        onPress={() => setTyping(true)}
      />
      <Sheet open={typing} onClose={() => setTyping(false)} title={t('bills.draft.ownLine')}>
        <LineForm
          line={{ name: search }}
          action={t('bills.draft.addLine')}
          needsNetwork={false}
          onSubmit={(line) => {
            onChange({ ...line, key: newId(), isTyped: true });
            setTyping(false);
          }}
        />
      </Sheet>
    </>
  );
}
