// Checks what `npm run export` has left in mobile/dist.
import { readFileSync, statSync } from 'node:fs';
import { sum } from '@samobranka/core/rules/money';

const MEGABYTE = 1_000_000;
const MAX_BYTECODE = 6.5 * MEGABYTE;
const MAX_ASSETS = 2 * MEGABYTE;

// Source maps name files from the repository's root.
const PRODUCTION_ENTRY = '/mobile/index.tsx';
const NOT_FOR_RELEASE =
  /^\/(dev|test|bench|server|mobile\/test)\/|^\/(core|mobile)\/.*\.test\.|\/node_modules\/(react-native-web|expo-dev-\w+)\//;

interface Metadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string; assets: { path: string }[] }>;
}

const exported = (path: string) => new URL(`../../mobile/dist/${path}`, import.meta.url);
const readJson = (path: string): unknown => JSON.parse(readFileSync(exported(path), 'utf8'));
const sizeOf = (path: string) => statSync(exported(path)).size;
const megabytes = (bytes: number) => `${(bytes / MEGABYTE).toFixed(2)} MB`;

const { fileMetadata } = readJson('metadata.json') as Metadata;

for (const platform of ['ios', 'android'] as const) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`) as { sources: string[] };
  const bytecode = sizeOf(bundle);
  const assetBytes = sum([...new Set(assets.map(({ path }) => path))].map(sizeOf));

  const faults = [
    ...sources.filter((source) => NOT_FOR_RELEASE.test(source)).map((source) => `holds ${source}`),
    !sources.includes(PRODUCTION_ENTRY) && `does not start from ${PRODUCTION_ENTRY}`,
    bytecode > MAX_BYTECODE && `has over ${megabytes(MAX_BYTECODE)} of bytecode`,
    assetBytes > MAX_ASSETS && `has over ${megabytes(MAX_ASSETS)} of assets`,
  ].filter(Boolean);

  console.log(
    `${platform}: ${megabytes(bytecode)} of bytecode, ${megabytes(assetBytes)} of assets`,
  );
  for (const fault of faults) console.error(`The ${platform} bundle ${fault}.`);
  if (faults.length > 0) process.exitCode = 1;
}
