import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import type { PickedFile } from '../../src/device/ports/files';
import { useDevice } from '../../src/hooks/services';

/** Gives a function that opens the picker. Cancelling does nothing, and a failure is told. */
export function useFilePicker(
  picker: 'pickPhoto' | 'pickDocument',
  onPicked: (file: PickedFile) => void,
): () => Promise<void> {
  const { t } = useTranslation();
  const { files } = useDevice();
  return async () => {
    const file = await files[picker]().catch(() => void toast.error(t('manage.fileNotOpened')));
    if (file) onPicked(file);
  };
}
