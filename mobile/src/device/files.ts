import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import type { Files, PickedFile } from './ports/files';

const PHOTO_QUALITY = 0.8;
/** A file must outlive the share sheet, since the app that takes it may read it later. */
const SHARED_FOLDER = 'shared';

function readyToUpload(uri: string, name: string, type = 'application/octet-stream'): PickedFile {
  const form = new FormData();
  // React Native streams a part from its `uri`, which the DOM's types do not know of.
  form.append('file', { uri, name: 'upload', type } as unknown as Blob);
  return { name, uri, form };
}

/** Both pickers are the system's own, which need no permission. */
export const files: Files = {
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: PHOTO_QUALITY,
      // Otherwise an iPhone hands over HEIC, which the server does not read.
      preferredAssetRepresentationMode: Representation.Compatible,
    });
    const photo = assets?.[0];
    return photo ? readyToUpload(photo.uri, photo.fileName ?? '', photo.mimeType) : null;
  },

  async pickDocument() {
    // Any type: Android apps label CSV in half a dozen ways, and a filter would grey some out.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const document = assets?.[0];
    return document ? readyToUpload(document.uri, document.name, document.mimeType) : null;
  },

  async share({ name, mimeType, text }) {
    const file = new File(Paths.cache, SHARED_FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async forgetShared() {
    const folder = new Directory(Paths.cache, SHARED_FOLDER);
    if (folder.exists) folder.delete();
  },
};
