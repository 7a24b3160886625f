import type { Story } from '../town';
import { bookingRush } from './booking-rush';
import { deleteAccount, removeCard, replaceTillKey, replaceWaiter } from './comings-and-goings';
import { dinner } from './dinner';
import { changeMenu, takeaway } from './takeaway';
import { openCafe, replaceDish } from './venue-life';

const stories = {
  dinner,
  takeaway,
  changeMenu,
  bookingRush,
  deleteAccount,
  removeCard,
  replaceWaiter,
  replaceTillKey,
  openCafe,
  replaceDish,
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
    openCafe: 1,
    replaceDish: 1,
  });
  return stories[name](town, dice.fork());
};
