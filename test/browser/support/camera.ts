import type { Page } from '@playwright/test';
import { toDataURL } from 'qrcode';
import type { PhoneOptions } from './fixtures';

/** A camera that films whatever picture `sight` holds, so the app's own decoder has to read it. */
function installCamera(): void {
  if (window !== window.top) return;
  const sight = new Image();
  Object.assign(window, { sight });
  navigator.mediaDevices.getUserMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    const film = canvas.getContext('2d');
    setInterval(() => {
      film?.fillRect(0, 0, canvas.width, canvas.height);
      if (sight.naturalWidth > 0) film?.drawImage(sight, 170, 90, 300, 300);
    }, 100);
    return canvas.captureStream();
  };
}

export const withCamera: PhoneOptions = {
  permissions: ['camera'],
  prepare: (page) => page.addInitScript(installCamera),
};

export async function showQr(page: Page, text: string | null): Promise<void> {
  await page.evaluate(`sight.src = ${JSON.stringify(await toDataURL(text ?? ''))}`);
}
