import { fileURLToPath } from 'node:url';

/** A path under `server/`. Holds in the build too, since `dist/` lies as deep as `src/`. */
export function serverFile(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}
