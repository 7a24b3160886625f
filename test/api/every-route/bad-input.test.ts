import { refusalBody } from '@samobranka/core/contract/common';
import { addressOf } from '@samobranka/core/contract/route';
import { buildApp } from '@samobranka/server/app';
import type { InjectOptions } from 'fastify';
import { afterAll, expect, test, vi } from 'vitest';
import { keepState } from '../../support/every-table';
import { addFullHouse, FULL_HOUSE_SETTINGS } from '../../support/full-house';
import { worldForFile } from '../../support/world-for-file';
import { callsOf, fitsContract, ownerFor, type Call } from './calls';
import { spoil } from './spoil';

vi.setConfig({ testTimeout: 180_000 });
afterAll(() => vi.resetConfig());

const world = await worldForFile(FULL_HOUSE_SETTINGS);
const house = await addFullHouse(world);
const state = await keepState(world);
const calls = callsOf(house);

// Thousands of requests are several times quicker handed to the app than sent over a socket.
const app = await buildApp(world.context);
afterAll(() => app.close());

const JSON_TYPE = 'application/json';
const FORM_TYPE = 'multipart/form-data; boundary=b';
const fileOf = (content: string) =>
  `--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n${content}`;

const UNREADABLE_BODIES: [what: string, type: string, payload: string | Buffer][] = [
  ['cut short', JSON_TYPE, '{"id":'],
  ['nested 50,000 deep', JSON_TYPE, '['.repeat(50_000) + ']'.repeat(50_000)],
  ['a megabyte long', JSON_TYPE, JSON.stringify({ text: 'a'.repeat(2 ** 20) })],
  ['not UTF-8', JSON_TYPE, Buffer.from([0x22, 0xff, 0xed, 0xa0, 0x80, 0x22])],
  ['with a prototype', JSON_TYPE, '{"__proto__":{"isManager":true}}'],
  ['of another type', 'application/xml', '<a/>'],
  ['a form with no boundary', 'multipart/form-data', 'a'],
  ['a form with no file', FORM_TYPE, '--b--'],
  ['a form cut short', FORM_TYPE, fileOf('a')],
  ['a file of nothing', FORM_TYPE, `${fileOf('')}\r\n--b--`],
  ['a file of noise', FORM_TYPE, `${fileOf('PK\x03\x04\0\0\0')}\r\n--b--`],
];

function send({ route, input }: Call, type = JSON_TYPE, changes: InjectOptions = {}) {
  const payload = changes.payload ?? (route.upload ? input.body : JSON.stringify(input.body));
  const needsType = payload !== undefined && !(payload instanceof FormData);
  return app.inject({
    method: route.method,
    url: addressOf(route, input),
    headers: {
      authorization: `Bearer ${ownerFor(route, house).token}`,
      ...(needsType && { 'content-type': type }),
    },
    payload,
    ...changes,
  });
}

const isClearRefusal = (response) =>
  [400, 404, 413].includes(response.statusCode) && refusalBody.safeParse(response.json()).success;

function spoiltCalls(fitting: boolean): Call[] {
  return calls
    .flatMap((call) =>
      [...spoil(call.route, call.input)].map(({ what, input }) => ({
        ...call,
        name: `${call.name} ${what}`,
        input,
      })),
    )
    .filter(({ route, input }) => fitsContract(route, input) === fitting);
}

async function expectClearRefusals(attempts: Parameters<typeof send>[]) {
  const faults = [];
  for (const attempt of attempts) {
    const response = await send(...attempt);
    if (!isClearRefusal(response)) faults.push(`${attempt[0].name}: ${response.statusCode}`);
  }
  expect(faults).toEqual([]);
  expect(await state.restore()).toEqual([]);
}

test('a field that breaks the contract gets a clear refusal and changes nothing', () =>
  expectClearRefusals(spoiltCalls(false).map((call) => [call])));

test('a body that cannot be read gets a clear refusal and changes nothing', () =>
  expectClearRefusals(
    calls
      .filter(({ route }) => route.body ?? route.upload)
      .flatMap((call) =>
        UNREADABLE_BODIES.map(([what, type, payload]) => [
          { ...call, name: `${call.name} ${what}` },
          type,
          { payload },
        ]),
      ),
  ));

test('broken Unicode in a path gets a clear refusal', () =>
  expectClearRefusals(
    calls
      .filter(({ route }) => route.params)
      .map((call) => [call, JSON_TYPE, { url: call.route.path.replace(/:\w+/g, '%ED%A0%80') }]),
  ));

test('an extreme value that the contract takes never causes a 500 or a partial write', async () => {
  const faults = [];
  for (const call of spoiltCalls(true)) {
    const { statusCode } = await send(call);
    if (statusCode >= 500) faults.push(`${call.name}: ${statusCode}`);
    if (call.route.method === 'GET') continue;
    const written = await state.restore();
    if (statusCode >= 400 && written.length > 0)
      faults.push(`${call.name}: ${statusCode}, yet wrote ${written}`);
  }
  expect(faults).toEqual([]);
});
