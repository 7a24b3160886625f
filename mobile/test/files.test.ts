import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { files } from '../src/device/files';

const mockWritten = new Map<string, string>();

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-sharing');
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (...path: string[]) {
    const uri = path.join('/');
    return { uri, create: () => undefined, write: (text: string) => mockWritten.set(uri, text) };
  },
  Directory: function (...path: string[]) {
    const inside = [...mockWritten.keys()].filter((uri) => uri.startsWith(path.join('/')));
    return {
      exists: inside.length > 0,
      delete: () => inside.map((uri) => mockWritten.delete(uri)),
    };
  },
}));

const append = jest.spyOn(FormData.prototype, 'append').mockImplementation(() => undefined);
beforeEach(() => void jest.clearAllMocks());

const asset = { uri: 'file:///cache/1', name: 'Меню', fileName: 'Меню', mimeType: 'a/b' };

describe.each([
  ['pickPhoto', jest.mocked<() => Promise<unknown>>(launchImageLibraryAsync)],
  ['pickDocument', jest.mocked<() => Promise<unknown>>(getDocumentAsync)],
] as const)('%s', (pick, picker) => {
  it('hands over the chosen file as a form that streams it from the disk', async () => {
    picker.mockResolvedValue({ canceled: false, assets: [asset] });
    expect(await files[pick]()).toMatchObject({ name: 'Меню', uri: asset.uri });
    expect(append.mock.lastCall).toEqual(['file', { uri: asset.uri, name: 'upload', type: 'a/b' }]);
  });

  it('gives nothing when the person cancels', async () => {
    picker.mockResolvedValue({ canceled: true, assets: null });
    expect(await files[pick]()).toBeNull();
  });

  it('tells its caller when the picker fails', async () => {
    picker.mockRejectedValue(new Error('No picker'));
    await expect(files[pick]()).rejects.toThrow('No picker');
  });
});

it('asks an iPhone for a photo in a format that the server reads', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  await files.pickPhoto();
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});

it('shares a file exactly as given, byte order mark included', async () => {
  await files.share({ name: 'statement.csv', mimeType: 'text/csv', text: '\ufeffИтого' });
  expect(mockWritten.get('file:///cache/shared/statement.csv')).toBe('\ufeffИтого');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/shared/statement.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

it('rejects when the share sheet cannot open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share is in progress'));
  const sharing = files.share({ name: 'till.txt', mimeType: 'text/plain', text: 'key' });
  await expect(sharing).rejects.toThrow('Another share is in progress');
});

it('leaves no shared file behind once told to forget them', async () => {
  await files.share({ name: 'till.txt', mimeType: 'text/plain', text: 'secret' });
  await files.forgetShared();
  expect(mockWritten.size).toBe(0);
});
