import { randomUUID } from 'node:crypto';
import { managementRoutes } from '@samobranka/core/contract/management';
import { menuRoutes } from '@samobranka/core/contract/menus';
import { preorderRoutes } from '@samobranka/core/contract/preorders';
import { ROUBLE } from '@samobranka/core/rules/money';
import { MINUTE } from '@samobranka/core/rules/time';
import type { Story } from '../town';
import { tryToPay } from './paying';

/** A guest orders, and then they and the kitchen do what they like, in whatever state it is. */
export const takeaway: Story = async (town, dice) => {
  const place = dice.pick(town.places);
  const payer = dice.pick(town.guests);
  const id = randomUUID();
  const lines = place.dishIds
    .slice(dice.between(0, place.dishIds.length - 1))
    .slice(0, dice.between(1, 3))
    .map((menuItemId) => ({ menuItemId, qty: dice.between(1, 3) }));
  const order = { id, venueId: place.id, lines, pickupAt: null, pickupName: 'Анна' };
  await tryToPay({ town, dice, place, payer, target: { type: 'preorder', ...order } });

  const cancel = () => town.ask(payer, preorderRoutes.cancel, { params: { id } });
  const staff = (step: 'accept' | 'ready' | 'collect' | 'staffCancel') => {
    const body = step === 'staffCancel' ? { reason: 'Кончилось тесто' } : undefined;
    return town.ask(dice.pick(place.waiters), preorderRoutes[step], { params: { id }, body });
  };
  const fates = {
    accepted: () => staff('accept'),
    collected: async () => (await staff('ready')) && staff('collect'),
    cancelled: cancel,
    cancelledAsItIsAccepted: () => Promise.all([cancel(), staff('accept')]),
    cancelledByBoth: () => Promise.all([cancel(), staff('staffCancel')]),
    dropped: async () => (await staff('accept')) && staff('staffCancel'),
    forgotten: () => undefined,
  };
  const fate = dice.weighted({
    accepted: 8,
    collected: 4,
    cancelled: 2,
    cancelledAsItIsAccepted: 2,
    cancelledByBoth: 1,
    dropped: 1,
    forgotten: 2,
  });
  town.later(dice.between(0, 6 * MINUTE), fates[fate]);
};

/** Prices change and ordering stops for a while, under guests who are about to pay. */
export const changeMenu: Story = async (town, dice) => {
  const { manager, dishIds } = dice.pick(town.places);
  const params = { itemId: dice.pick(dishIds) };
  const change = (body: { price?: number; available?: boolean }) =>
    town.ask(manager, menuRoutes.changeDish, { params, body });
  const pause = (preordersPaused: boolean) =>
    town.ask(manager, managementRoutes.pause, { body: { preordersPaused } });

  await change({ price: dice.between(ROUBLE, 600 * ROUBLE), available: false });
  await pause(true);
  await Promise.all([change({ available: true }), pause(false)]);
};
