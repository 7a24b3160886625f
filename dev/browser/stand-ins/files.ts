import type { Files, PickedFile } from '@samobranka/mobile/device/ports/files';

function pick(accept: string): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      const form = new FormData();
      form.append('file', file);
      resolve({ name: file.name, uri: URL.createObjectURL(file), form });
    });
    input.click();
  });
}

export const browserFiles: Files = {
  pickPhoto: () => pick('image/jpeg,image/png,image/webp'),
  pickDocument: () => pick(''),
  async share({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
  forgetShared: () => Promise.resolve(),
};
