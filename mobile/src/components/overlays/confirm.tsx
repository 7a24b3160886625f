import { createContext, use, useCallback, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { makeStyles } from '../../theme';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { Stack } from '../layout/Stack';
import { Appear } from '../motion';

interface Question {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** For what cannot be undone. */
  danger?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;
type Asked = Question & { answer: (confirmed: boolean) => void };

const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false));

/** Gives a function that asks a question in a dialog, and resolves to whether the user agreed. */
export const useConfirm = (): Confirm => use(ConfirmContext);

function Dialog({ title, text, confirmLabel, cancelLabel, danger, answer }: Asked): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <View style={styles.backdrop} />
      <ScrollView contentContainerStyle={styles.centre}>
        <Appear style={styles.dialog}>
          <Stack gap="s">
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {text ? <Text tone="quiet">{text}</Text> : null}
          </Stack>
          <Stack gap="s">
            <Button
              variant={danger ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.notNow')}
              onPress={() => answer(false)}
            />
          </Stack>
        </Appear>
      </ScrollView>
    </Modal>
  );
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [asked, setAsked] = useState<Asked | null>(null);
  const confirm = useCallback<Confirm>(async (question) => {
    const confirmed = await new Promise<boolean>((answer) => setAsked({ ...question, answer }));
    setAsked(null);
    return confirmed;
  }, []);
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && <Dialog {...asked} />}
    </ConfirmContext>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: space.side,
    padding: space.side,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
}));
