import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../overlays/confirm';

/**
 * Asks before a screen with unsaved input is left.
 * Call the returned function once the input is saved, just before navigating away.
 */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const question = { ...t('common.leave', { returnObjects: true }), danger: true };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}
