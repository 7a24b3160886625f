import { randomUUID } from 'node:crypto';
import { meRoutes } from '@samobranka/core/contract/accounts';
import { inboxRoutes } from '@samobranka/core/contract/inbox';
import { joiningRoutes, type VenueProposal } from '@samobranka/core/contract/team';
import { venueRoutes } from '@samobranka/core/contract/venues';
import {
  approveApplication,
  declineApplication,
} from '@samobranka/server/modules/team/decide-application';
import { expect, test } from 'vitest';
import { signInByPhone } from '../support/accounts';
import { runOps } from '../support/ops';
import { addGuest, addManager, type Person } from '../support/people';
import { addVenue, everyDay } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();

const proposal: VenueProposal = {
  name: 'Маяк',
  city: 'vladivostok',
  address: 'Светланская, 5',
  lat: 43.1168,
  lng: 131.8815,
  phone: '8 (423) 222-33-44',
  cuisines: ['coffee'],
  hours: everyDay('08:00', '23:00'),
};

const request = <What extends object>(what: What) => ({ body: { id: randomUUID(), ...what } });
const told = async (person: Person) =>
  (await person.call(inboxRoutes.list)).items.map(({ type }) => type);

test('an approved proposal becomes a venue in its own time zone, run by its author', async () => {
  const owner = await addGuest(world);
  const sent = request({ proposal, comment: 'Я владелица\n\u001b[2Jчестно' });
  const { id } = await owner.call(joiningRoutes.apply, sent);
  expect(await owner.call(joiningRoutes.apply, sent)).toEqual({
    id,
    state: 'pending',
    venueName: 'Маяк',
    reason: null,
  });
  const search = () => owner.call(venueRoutes.list, { query: { city: 'vladivostok', q: 'маяк' } });
  expect((await search()).items).toEqual([]);

  const { stdout } = await runOps(world, 'applications');
  expect(stdout).toContain(id);
  expect(stdout).toContain('says: Я владелица [2Jчестно');
  const venue = await approveApplication(world.context, id);

  expect((await search()).items).toMatchObject([
    { id: venue.id, hasStaff: true, utcOffsetMinutes: 600, phone: '+74232223344' },
  ]);
  expect(await owner.call(meRoutes.read)).toMatchObject({
    role: 'staff',
    venueId: venue.id,
    isManager: true,
  });
  expect(await told(owner)).toEqual(['application_approved']);
  await expect(approveApplication(world.context, id)).rejects.toThrow('No pending application');
});

test('of two people who ask for one listed venue, only one can be approved', async () => {
  const { id: venueId } = await addVenue(world, { hasStaff: false });
  const ask = async () => (await addGuest(world)).call(joiningRoutes.apply, request({ venueId }));
  const applications = [await ask(), await ask()];
  const outcomes = await Promise.allSettled(
    applications.map(({ id }) => approveApplication(world.context, id)),
  );
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  await expect(ask()).rejects.toThrow('venue_has_manager');
});

test('a proposal for a venue that is already listed is given that venue, not a twin', async () => {
  const listed = await addVenue(world, { ...proposal, name: 'БУХТА', hasStaff: false });
  const owner = await addGuest(world);
  const { id } = await owner.call(
    joiningRoutes.apply,
    request({ proposal: { ...proposal, name: 'Бухта' } }),
  );
  await expect(approveApplication(world.context, id)).rejects.toThrow(`--venue ${listed.id}`);
  await approveApplication(world.context, id, listed.id);
  expect((await owner.call(meRoutes.read)).venueId).toBe(listed.id);
});

test('a person has one application at a time, learns why it was declined, and may try again', async () => {
  const owner = await addGuest(world);
  const { id } = await owner.call(joiningRoutes.apply, request({ proposal }));
  expect((await owner.refusal(joiningRoutes.apply, request({ proposal }))).code).toBe(
    'application_pending',
  );

  await declineApplication(world.context, id, 'Не дозвонились');
  expect((await owner.call(joiningRoutes.mine)).application).toMatchObject({
    state: 'declined',
    reason: 'Не дозвонились',
  });
  expect(await told(owner)).toEqual(['application_declined']);

  const params = { id: (await owner.call(joiningRoutes.apply, request({ proposal }))).id };
  expect((await (await addGuest(world)).refusal(joiningRoutes.withdraw, { params })).status).toBe(
    404,
  );
  await owner.call(joiningRoutes.withdraw, { params });
  expect((await owner.call(joiningRoutes.mine)).application).toBeNull();
});

test('refuses a pin in another part of the country, and an applicant who already has a team', async () => {
  const misplaced = request({ proposal: { ...proposal, city: 'moscow' } });
  expect((await (await addGuest(world)).refusal(joiningRoutes.apply, misplaced)).code).toBe(
    'pin_outside_region',
  );
  const manager = await addManager(world, await addVenue(world));
  expect((await manager.refusal(joiningRoutes.apply, request({ proposal }))).code).toBe(
    'already_staff',
  );
});

test('the operator adds staff before their first sign-in, and the listing comes to life', async () => {
  const { id } = await addVenue(world, { hasStaff: false });
  const { stdout } = await runOps(world, 'staff', 'add', id, '8 (900) 555-00-01', '--manager');
  expect(stdout).toBe('Added to Тесто и пар as a manager.');
  const manager = await signInByPhone(world, '+79005550001');
  expect(manager).toMatchObject({ role: 'staff', venueId: id, isManager: true });
  expect((await manager.call(venueRoutes.detail, { params: { id } })).hasStaff).toBe(true);
});
