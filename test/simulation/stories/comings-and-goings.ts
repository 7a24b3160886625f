import { meRoutes } from '@samobranka/core/contract/accounts';
import { paymentRoutes } from '@samobranka/core/contract/payments';
import { joiningRoutes, teamRoutes } from '@samobranka/core/contract/team';
import { tillRoutes } from '@samobranka/core/contract/tills';
import { newGuest } from '../populate';
import type { Story } from '../town';

/** Whatever the guest was in the middle of goes on, with a token that no longer works. */
export const deleteAccount: Story = async (town, dice) => {
  const newcomer = await newGuest(town);
  const [leaver] = town.guests.splice(dice.between(0, town.guests.length - 1), 1, newcomer);
  if (leaver) await town.ask(leaver, meRoutes.erase);
};

export const removeCard: Story = async (town, dice) => {
  const guest = dice.pick(town.guests);
  const id = (await town.ask(guest, paymentRoutes.savedCards))?.items[0]?.id;
  if (id) await town.ask(guest, paymentRoutes.removeCard, { params: { id } });
};

/** The old waiter's bills are still being paid, and their tips taken. */
export const replaceWaiter: Story = async (town, dice) => {
  const { manager, waiters } = dice.pick(town.places);
  const newcomer = await newGuest(town);
  const contact = newcomer.phone ?? '';
  const id = (await town.ask(manager, teamRoutes.invite, { body: { contact } }))?.id;
  if (id) await town.ask(newcomer, joiningRoutes.accept, { params: { id } });
  if (!(await town.ask(newcomer, meRoutes.read))?.venueId) return;

  const [leaver] = waiters.splice(dice.between(0, waiters.length - 1), 1, newcomer);
  if (!leaver) return;
  if (dice.chance(0.5)) await town.ask(leaver, meRoutes.erase);
  else await town.ask(manager, teamRoutes.remove, { params: { id: leaver.id } });
};

export const replaceTillKey: Story = async (town, dice) => {
  const place = dice.pick(town.places);
  const made = await town.ask(place.manager, tillRoutes.create, { body: { name: 'Касса' } });
  if (!made) return;
  const { id } = place.till;
  place.till = { id: made.id, token: made.key };
  await town.ask(place.manager, tillRoutes.revoke, { params: { id } });
};
