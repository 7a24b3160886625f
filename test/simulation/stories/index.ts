import type { Story } from '../town';
import { bookingRush } from './booking-rush';
import { deleteAccount, removeCard, replaceTillKey, replaceWaiter } from './comings-and-goings';
import { dinner } from './dinner';
import { changeMenu, takeaway } from './takeaway';

const stories = {
  dinner,
  takeaway,
  changeMenu,
  bookingRush,
  deleteAccount,
  removeCard,
  replaceWaiter,
  replaceTillKey,
};

export const anyStory: Story = (town, dice) => {
  const name = dice.weighted({
    dinner: 22,
    takeaway: 66,
    changeMenu: 2,
    bookingRush: 2,
    deleteAccount: 5,
    removeCard: 1,
    replaceWaiter: 1,
    replaceTillKey: 1,
  });
  return stories[name](town, dice.fork());
};
