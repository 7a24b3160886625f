import type { Story } from '../town';
import { deleteAccount, removeCard, replaceTillKey, replaceWaiter } from './comings-and-goings';
import { dinner } from './dinner';

const stories = { dinner, deleteAccount, removeCard, replaceWaiter, replaceTillKey };

export const anyStory: Story = (town, dice) => {
  const name = dice.weighted({
    dinner: 30,
    deleteAccount: 4,
    removeCard: 1,
    replaceWaiter: 1,
    replaceTillKey: 1,
  });
  return stories[name](town, dice.fork());
};
