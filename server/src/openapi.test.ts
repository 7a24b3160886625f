import { expect, test } from 'vitest';
import { describeApi } from './openapi';

test('docs/openapi.json describes the API as it is (npm run openapi rewrites it)', async () => {
  const description = `${JSON.stringify(await describeApi(), null, 1)}\n`;
  await expect(description).toMatchFileSnapshot('../../docs/openapi.json');
});
