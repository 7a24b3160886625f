import { meRoutes } from '@samobranka/core/contract/accounts';
import { inboxRoutes } from '@samobranka/core/contract/inbox';
import { managementRoutes } from '@samobranka/core/contract/management';
import { joiningRoutes, teamRoutes } from '@samobranka/core/contract/team';
import { DAY } from '@samobranka/core/rules/time';
import { invitations } from '@samobranka/server/db/tables/team';
import { joinTeam } from '@samobranka/server/modules/team/membership';
import { findVenue } from '@samobranka/server/modules/venues/find-venue';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { messagesTo, signInByPhone } from '../support/accounts';
import { runOps } from '../support/ops';
import { addGuest, addManager, addStaff, type Person } from '../support/people';
import { addVenue } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();

async function managedVenue() {
  const venue = await addVenue(world);
  return { venue, manager: await addManager(world, venue) };
}

async function invite(manager: Person, contact: string | null, isManager = false) {
  const { id } = await manager.call(teamRoutes.invite, {
    body: { contact: contact ?? '', isManager },
  });
  return { params: { id } };
}

const about = ({ id }: Person) => ({ params: { id } });

test('somebody invited before they had an account joins only by accepting', async () => {
  const { venue, manager } = await managedVenue();
  const invitation = await invite(manager, '8 900 777-00-01');
  const waiter = await signInByPhone(world, '+79007770001');
  expect(waiter.role).toBe('guest');
  expect((await waiter.call(joiningRoutes.mine)).invitations).toMatchObject([
    { venue: { id: venue.id } },
  ]);
  expect((await (await addGuest(world)).refusal(joiningRoutes.accept, invitation)).status).toBe(
    404,
  );

  await waiter.call(joiningRoutes.accept, invitation);
  expect((await manager.call(teamRoutes.members)).items).toMatchObject([
    { id: manager.id, isManager: true },
    { id: waiter.id, isManager: false, contact: '+79007770001' },
  ]);
  expect((await manager.call(teamRoutes.invitations)).items).toEqual([]);
});

test('an invitation by e-mail is mailed and put in the inbox, and can be declined', async () => {
  const { manager } = await managedVenue();
  const cook = await addGuest(world, { email: 'cook@example.com' });
  const invitation = await invite(manager, 'Cook@Example.com');
  await world.runJobs();
  expect(messagesTo(world, 'cook@example.com')).toMatchObject([
    { text: expect.stringContaining('«Тесто и пар»') },
  ]);
  expect((await cook.call(inboxRoutes.list)).items).toMatchObject([{ type: 'team_invited' }]);

  await cook.call(joiningRoutes.decline, invitation);
  expect((await cook.refusal(joiningRoutes.accept, invitation)).status).toBe(404);
});

test('an invitation ends when it is revoked, after 14 days, or with its author’s role', async () => {
  const { venue, manager } = await managedVenue();
  const guest = await addGuest(world);
  const statusOf = async (invitation: object) =>
    (await guest.attempt(joiningRoutes.accept, invitation)).status;

  const revoked = await invite(manager, guest.phone);
  expect((await (await managedVenue()).manager.refusal(teamRoutes.revoke, revoked)).status).toBe(
    404,
  );
  await manager.call(teamRoutes.revoke, revoked);
  expect(await statusOf(revoked)).toBe(404);

  const deputy = await addManager(world, venue);
  const backDoor = await invite(deputy, guest.phone, true);
  await manager.call(teamRoutes.remove, about(deputy));
  expect(await statusOf(backDoor)).toBe(404);

  const stale = await invite(manager, guest.phone);
  world.clock.advance(14 * DAY);
  expect(await statusOf(stale)).toBe(404);
  await world.runJobs();
  expect(await world.db.$count(invitations, eq(invitations.venueId, venue.id))).toBe(0);
});

test('accepting two invitations at once joins one team', async () => {
  const guest = await addGuest(world);
  const offers = [
    await invite((await managedVenue()).manager, guest.phone),
    await invite((await managedVenue()).manager, guest.phone),
  ];
  const answers = await Promise.all(
    offers.map((offer) => guest.attempt(joiningRoutes.accept, offer)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
});

test('removal takes effect on the next request, and only in one’s own team', async () => {
  const { venue, manager } = await managedVenue();
  const waiter = await addStaff(world, venue);
  expect(
    (await (await managedVenue()).manager.refusal(teamRoutes.remove, about(waiter))).status,
  ).toBe(404);

  await manager.call(teamRoutes.remove, about(waiter));
  expect((await waiter.refusal(managementRoutes.venue)).status).toBe(403);
  expect((await waiter.call(inboxRoutes.list)).items).toMatchObject([{ type: 'team_removed' }]);
});

test('the last manager stays, even when two managers leave at once', async () => {
  const { venue, manager } = await managedVenue();
  const stepDown = { ...about(manager), body: { isManager: false } };
  expect((await manager.refusal(teamRoutes.changeRole, stepDown)).code).toBe('last_manager');
  expect((await manager.refusal(teamRoutes.remove, about(manager))).code).toBe('last_manager');

  const deputy = await addStaff(world, venue);
  await manager.call(teamRoutes.changeRole, { ...about(deputy), body: { isManager: true } });
  const answers = await Promise.all(
    [manager, deputy].map((person) => person.attempt(teamRoutes.leave)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
});

test('a venue whose only staff member leaves is a listing again', async () => {
  const venue = await addVenue(world);
  await (await addStaff(world, venue)).call(teamRoutes.leave);
  expect((await findVenue(world.db, venue.id)).hasStaff).toBe(false);
});

test('when its last manager deletes their account, a venue pauses until it has another', async () => {
  const { venue, manager } = await managedVenue();
  const waiter = await addStaff(world, venue);
  await manager.call(meRoutes.erase);

  expect(await waiter.call(managementRoutes.venue)).toMatchObject({
    bookingsPaused: true,
    preordersPaused: true,
  });
  const resume = { body: { bookingsPaused: false } };
  expect((await waiter.refusal(managementRoutes.pause, resume)).code).toBe('awaits_manager');
  expect((await runOps(world, 'venues', 'unmanaged')).stdout).toContain(venue.id);

  await world.db.transaction((tx) => joinTeam(tx, { venueId: venue.id, userId: waiter.id }, true));
  expect((await waiter.call(managementRoutes.pause, resume)).bookingsPaused).toBe(false);
});

test('deleting an account takes the invitations to it out of other teams’ lists', async () => {
  const { manager } = await managedVenue();
  const guest = await addGuest(world);
  await invite(manager, guest.phone);
  await guest.call(meRoutes.erase);
  expect((await manager.call(teamRoutes.invitations)).items).toEqual([]);
});
