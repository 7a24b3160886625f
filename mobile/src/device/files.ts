import type { Files } from './ports/files';

export const files: Files = {};
