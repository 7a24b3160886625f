import { MAX_MENU_FILE_MEGABYTES, menuRoutes } from '@samobranka/core/contract/menus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomAction, Button, Notice, Page, Scroll, showSuccess } from '../../../src/components';
import type { PickedFile } from '../../../src/device/ports/files';
import { useWrite } from '../../../src/hooks/requests';
import type { ScreenProps } from '../../navigation/params';
import { useFilePicker } from '../useFilePicker';
import { FileGuide } from './FileGuide';
import { ImportPreview } from './ImportPreview';

export function MenuImportScreen({ navigation }: ScreenProps<'MenuImport'>): ReactElement {
  const { t } = useTranslation();
  const [file, setFile] = useState<PickedFile | null>(null);
  // Why a file was refused stays on the page, where it can be read while the file is mended.
  const preview = useWrite(menuRoutes.importFile, { onError: () => undefined });
  const save = useWrite(menuRoutes.importFile, { refreshes: ['management'] });
  const choose = useFilePicker('pickDocument', (picked) => {
    setFile(picked);
    preview.mutate({ query: { dryRun: true }, body: picked.form });
  });

  function leave(): void {
    showSuccess(t('menu.import.done'));
    navigation.goBack();
  }

  return (
    <Page title={t('menu.import.title')} subtitle={file?.name}>
      <Scroll>
        {preview.error && <Notice tone="bad" text={preview.error.message} />}
        {preview.data ? <ImportPreview plan={preview.data} /> : <FileGuide />}
      </Scroll>
      {file && preview.data ? (
        <BottomAction
          label={t('menu.import.save', { count: preview.data.dishes.length })}
          blockedBy={preview.data.dishes.length === 0 && t('menu.import.nothingNew')}
          loading={save.isPending}
          onPress={() => save.mutate({ body: file.form }, { onSuccess: leave })}
        >
          <Button
            compact
            variant="plain"
            label={t('menu.import.another')}
            needsNetwork
            onPress={choose}
          />
        </BottomAction>
      ) : (
        <BottomAction
          icon="upload"
          label={t('menu.import.choose')}
          note={t('menu.import.formats', { megabytes: MAX_MENU_FILE_MEGABYTES })}
          loading={preview.isPending}
          onPress={choose}
        />
      )}
    </Page>
  );
}
