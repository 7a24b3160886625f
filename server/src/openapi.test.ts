import { expect, test } from 'vitest';
import { endpoints } from './endpoints';
import { describeApi } from './openapi';

test('docs/openapi.json describes the API as it is (npm run openapi rewrites it)', async () => {
  const description = `${JSON.stringify(await describeApi(), null, 1)}\n`;
  await expect(description).toMatchFileSnapshot('../../docs/openapi.json');
});

test('every $ref names a component', async () => {
  const description = await describeApi();
  const references = JSON.stringify(description).matchAll(/"\$ref":"([^"]*)"/g);
  const expected = Object.keys(description.components.schemas).map(
    (name) => `#/components/schemas/${name}`,
  );

  expect(new Set([...references].map(([, reference]) => reference))).toEqual(new Set(expected));
});

test('a reply that several routes share is a component', () => {
  const replies = endpoints.map(({ route }) => route.reply);
  const sharedReplyRoutes = endpoints
    .map(({ route }) => route)
    .filter(({ reply }, index) => reply && replies.indexOf(reply) < index);

  const unnamed = sharedReplyRoutes.filter(({ reply }) => !reply.meta()?.id);

  expect(unnamed.map(({ path }) => path)).toEqual([]);
});
