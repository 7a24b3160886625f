import type { Page } from '@playwright/test';

/** Presses a button that opens a picker, and picks a file. */
export async function pickFile(
  phone: Page,
  button: string,
  name: string,
  content: Buffer | string,
): Promise<void> {
  const picker = phone.waitForEvent('filechooser');
  await phone.getByRole('button', { name: button }).click();
  const buffer = Buffer.from(content);
  await (await picker).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
