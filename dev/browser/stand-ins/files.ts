import type { Files } from '@samobranka/mobile/device/ports/files';

export const browserFiles: Files = {};
