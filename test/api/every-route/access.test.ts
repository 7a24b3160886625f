import { once } from 'node:events';
import { authRoutes, meRoutes } from '@samobranka/core/contract/accounts';
import { LIVE_PATH, LIVE_TOKEN_REFUSED } from '@samobranka/core/contract/live';
import { teamRoutes } from '@samobranka/core/contract/team';
import { tillRoutes } from '@samobranka/core/contract/tills';
import { signal } from '@samobranka/server/live/signal';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { apiClient, type ApiClient } from '../../support/api-client';
import { claim, tokenOf } from '../../support/bills';
import { at, book } from '../../support/bookings';
import { keepState } from '../../support/every-table';
import { addFullHouse, FULL_HOUSE_SETTINGS } from '../../support/full-house';
import { addGuest, addManager, addStaff } from '../../support/people';
import { worldForFile } from '../../support/world-for-file';
import {
  callsOf,
  fitsContract,
  nameOf,
  ownerFor,
  routes,
  withValue,
  type Call,
  type Path,
} from './calls';

const world = await worldForFile(FULL_HOUSE_SETTINGS);
const [ours, theirs] = [await addFullHouse(world), await addFullHouse(world)];

const removedManager = await addManager(world, ours.venue);
await ours.manager.call(teamRoutes.remove, { params: removedManager });
const deletedManager = await addManager(world, ours.venue);
await deletedManager.call(meRoutes.erase);
const revokedKey = await ours.manager.call(tillRoutes.create, { body: { name: 'Старая касса' } });
await ours.manager.call(tillRoutes.revoke, { params: revokedKey });

const state = await keepState(world);
afterEach(() => state.restore());

const calls = callsOf(ours);
const guarded = calls.filter(({ route }) => route.access !== 'public');
const strangers = Object.entries({
  'another guest': theirs.guest,
  "another venue's manager": theirs.manager,
  "another venue's till": theirs.till,
  'a visitor of another bill': theirs.visitor,
  'a removed manager': removedManager,
});

/** Makes the calls, and expects each to be refused with one of the statuses, and nothing changed. */
async function expectRefusals(
  caller: (call: Call) => ApiClient,
  attempts: Call[],
  statuses: number[],
) {
  const answers = await Promise.all(
    attempts.map((call) => caller(call).attempt(call.route, call.input)),
  );
  const others = answers.flatMap(({ status }, at) =>
    statuses.includes(status) ? [] : `${attempts[at].name}: ${status}`,
  );
  expect(others).toEqual([]);
  expect(await state.restore()).toEqual([]);
}

function textsIn(tree: unknown, path: Path = []): [Path, string][] {
  if (typeof tree === 'string') return [[path, tree]];
  return Object.entries(tree ?? {}).flatMap(([step, branch]) => textsIn(branch, [...path, step]));
}

test('every route has a sample request that fits its contract', () => {
  expect(
    calls.filter(({ route, input }) => !fitsContract(route, input)).map(({ name }) => name),
  ).toEqual([]);
});

test('only these routes are open to the world', () => {
  expect(
    routes
      .filter(({ access }) => access === 'public')
      .map(nameOf)
      .sort(),
  ).toEqual([
    'GET /health',
    'GET /health/live',
    'GET /photos/:id/:size',
    'POST /auth/email/link',
    'POST /auth/email/verify',
    'POST /auth/phone/start',
    'POST /auth/phone/verify',
    'POST /payments/notifications',
    'POST /visitors',
  ]);
});

test('the owners are let in to what strangers will try', async () => {
  for (const { name, route, input } of calls.filter((call) => call.ownersOnly)) {
    const { status } = await ownerFor(route, ours).attempt(route, input);
    expect.soft([200, 204, 409], name).toContain(status);
    await state.restore();
  }
});

test.each([
  ['nobody', world.nobody],
  ['a made-up token', apiClient(world.url, 'made-up')],
  ['a deleted user', deletedManager],
  ['a revoked till key', apiClient(world.url, revokedKey.key)],
])('%s gets 401 everywhere', (_, caller) => expectRefusals(() => caller, guarded, [401]));

test.each([
  ['a guest', ours.guest, ({ path }) => path.startsWith('/staff/')],
  ['a removed manager', removedManager, ({ path }) => path.startsWith('/staff/')],
  ['a waiter', ours.waiter, ({ access }) => access === 'manager'],
  [
    'a till',
    ours.till,
    ({ path, alsoFor }) => alsoFor !== 'till' || !path.startsWith('/staff/bills'),
  ],
  [
    'a visitor',
    ours.visitor,
    ({ path, alsoFor }) => alsoFor !== 'visitor' || !/^\/(bills|payments)/.test(path),
  ],
])('%s gets 403 outside their role', (_, caller, isOutside) =>
  expectRefusals(
    () => caller,
    guarded.filter(({ route }) => isOutside(route)),
    [403],
  ),
);

test.each(strangers)('%s cannot read or change what is ours', (_, stranger) =>
  expectRefusals(
    () => stranger,
    calls.filter((call) => call.ownersOnly),
    [403, 404],
  ),
);

test('one of our ids among their own gets strangers no further', async () => {
  const mixed = callsOf(theirs).flatMap((call, index) =>
    textsIn(call.ownersOnly ? calls[index].input : {})
      .filter(([, text]) => /^[\da-f-]{36}$/.test(text) && state.holds(text))
      .map(([path, ourId]) => ({
        ...call,
        name: `${call.name} ${path.join('.')}`,
        input: withValue(call.input, path, ourId),
      })),
  );
  // Taking back a claim that their own bill does not have leaves that bill as it is.
  const removesNothing = ({ name }: Call) => /^DELETE .*claims.* params.(line|user)Id/.test(name);
  await expectRefusals(
    ({ route }) => ownerFor(route, theirs),
    mixed.filter((call) => !removesNothing(call)),
    [400, 404, 409],
  );
  await expectRefusals(({ route }) => ownerFor(route, theirs), mixed.filter(removesNothing), [200]);
});

test('strangers cannot take a thing over by making one with its id', async () => {
  const taken = {
    'POST /applications': ours.application,
    'POST /bookings': ours.requested,
    'POST /payments': ours.captured,
    'POST /staff/bookings': ours.requested,
    'POST /staff/bills': ours.bill,
    'POST /staff/bills/:id/settlements': ours.settlement,
    'POST /staff/posts': ours.post,
  };
  const repeats = callsOf(theirs)
    .filter(({ input }) => input.body?.id)
    .map((call) => ({
      ...call,
      input: withValue(call.input, ['body', 'id'], taken[call.name].id),
    }));
  await expectRefusals(({ route }) => ownerFor(route, theirs), repeats, [404, 409]);
});

test.each(strangers)('%s finds nothing of ours in any list', async (_, stranger) => {
  const {
    guest,
    waiter,
    bill,
    requested,
    order,
    captured,
    card,
    invitation,
    application,
    watch,
    entry,
    till,
  } = ours;
  const things = [
    bill,
    requested,
    order,
    captured,
    card,
    invitation,
    application,
    watch,
    entry,
    till,
  ];
  const secrets = [
    guest.phone,
    guest.email,
    waiter.phone,
    ours.privateWords,
    tokenOf(bill),
    ...things.map(({ id }) => id),
  ];

  for (const { name, route, input } of calls.filter(({ route }) => route.method === 'GET')) {
    const reply = await (await stranger.send(route, input)).text();
    expect
      .soft(
        secrets.filter((secret) => reply.includes(secret)),
        name,
      )
      .toEqual([]);
  }
});

async function listenAs(token: string) {
  const socket = new WebSocket(world.url + LIVE_PATH);
  onTestFinished(() => socket.terminate());
  const heard: (string | number)[] = [];
  socket.on('message', (message) => heard.push(JSON.parse(message).subject ?? 'ready'));
  socket.on('close', (code) => heard.push(code));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await expect.poll(() => heard, { interval: 5 }).toHaveLength(1);
  return heard;
}

test('the live socket turns away nobody, a deleted user and a revoked key', async () => {
  const heard = await Promise.all(['', deletedManager.token, revokedKey.key].map(listenAs));
  expect(heard.flat()).toEqual(Array(3).fill(LIVE_TOKEN_REFUSED));
});

test('strangers hear nothing of ours on the live socket', async () => {
  const heard = await Promise.all(strangers.map(([, { token }]) => listenAs(token)));

  await book(ours.guest, ours.venue, { startAt: at('17:00') });
  await claim(ours.guest, ours.bill, 2);
  await signal(world.db, 'health', {
    userIds: strangers.map(([, { id, userId }]) => id ?? userId),
  });

  await expect.poll(() => heard).toEqual(strangers.map(() => ['ready', 'health']));
});

test('an open socket loses its venue on removal, and closes on sign-out and on deletion', async () => {
  const people = [await addStaff(world, ours.venue), await addGuest(world), await addGuest(world)];
  const [removed, signedOut, deleted] = people;
  const heard = await Promise.all(people.map(({ token }) => listenAs(token)));

  await ours.manager.call(teamRoutes.remove, { params: removed });
  await signedOut.call(authRoutes.signOut);
  await deleted.call(meRoutes.erase);
  await book(ours.guest, ours.venue, { startAt: at('17:00') });
  await signal(world.db, 'health', { userIds: [removed.id] });

  await expect
    .poll(() => heard.map((all) => all.at(-1)))
    .toEqual(['health', LIVE_TOKEN_REFUSED, LIVE_TOKEN_REFUSED]);
  expect(heard[0]).not.toContain('bookings');
});
