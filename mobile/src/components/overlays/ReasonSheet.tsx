import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGrid } from '../controls/ChoiceGrid';
import { Input } from '../forms/Input';
import { MainAction } from '../page/BottomAction';
import { Sheet, type SheetProps } from './Sheet';

interface ReasonFormProps {
  /** The usual reasons, each one tap away. */
  reasons: readonly string[];
  maxLength: number;
  confirmLabel: string;
  /** Lets it be confirmed with an empty reason. */
  optional?: boolean;
  loading?: boolean;
  /** The sheet stays open, with what was typed, until the screen closes it. */
  onConfirm: (reason: string) => void;
}

function ReasonForm(props: ReasonFormProps): ReactElement {
  const { reasons, maxLength, confirmLabel, optional, loading, onConfirm } = props;
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const reason = typed.trim();
  return (
    <>
      <ChoiceGrid
        options={reasons.map((usual) => ({ value: usual, label: usual }))}
        value={reason}
        onChange={setTyped}
      />
      <Input
        label={t('common.reason')}
        value={typed}
        onChangeText={setTyped}
        maxLength={maxLength}
        multiline
      />
      <MainAction
        variant="danger"
        label={confirmLabel}
        blockedBy={!optional && !reason && t('common.reasonNeeded')}
        loading={loading}
        onPress={() => onConfirm(reason)}
      />
    </>
  );
}

/** Asks staff why they decline, cancel or refund. */
export function ReasonSheet(props: PropsWithChildren<SheetProps & ReasonFormProps>): ReactElement {
  const { open, onClose, title, subtitle, children, ...form } = props;
  return (
    <Sheet open={open} onClose={onClose} title={title} subtitle={subtitle}>
      {children}
      <ReasonForm {...form} />
    </Sheet>
  );
}
