import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../overlays/confirm';

export function useConfirmLeaving(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () => confirm({ ...t('common.leave', { returnObjects: true }), danger: true });
}

/**
 * Asks before a screen with unsaved input is left.
 * Call the returned function once the input is saved, just before navigating away.
 */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const confirmLeaving = useConfirmLeaving();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await confirmLeaving())) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}
