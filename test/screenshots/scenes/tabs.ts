import { addGuest, addStaff } from '../../support/people';
import { addVenue } from '../../support/venues';
import { scenes } from '../scenes';

scenes(
  async (world) => ({
    newcomer: await addGuest(world),
    waiter: await addStaff(world, await addVenue(world)),
  }),
  {
    'first-visits': { as: ({ newcomer }) => newcomer, steps: ['Визиты'] },
    'quiet-hall': { as: ({ waiter }) => waiter, steps: ['Зал', 'Счета'] },
  },
);
