import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json';

const root = import.meta.dirname;
await rm(`${root}/dist`, { recursive: true, force: true });
await build({
  absWorkingDir: root,
  entryPoints: { main: 'src/main.ts', ops: 'src/ops/main.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // `core` is TypeScript source, so it goes into the bundle; libraries stay in node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@samobranka/')),
});
