import { paymentRoutes } from '@samobranka/core/contract/payments';
import { addManager } from '../../support/people';
import { addTakings } from '../../support/takings';
import { addVenue } from '../../support/venues';
import { scenes } from '../scenes';

const toMoney = ['Зал', 'Настройки заведения', 'Деньги'];

scenes(
  async (world) => {
    const { manager } = await addTakings(world, [21_400, 18_900, 26_350, 31_200, 2_400, 48_300]);
    const query = { from: '2027-03-11', to: '2027-03-11' };
    const [{ id }] = (await manager.call(paymentRoutes.ofVenue, { query })).items;
    await manager.call(paymentRoutes.refund, {
      params: { id },
      body: { reason: 'Ошибка в счёте' },
    });
    await world.runJobs();
    return { manager, newOwner: await addManager(world, await addVenue(world, { name: 'Маяк' })) };
  },
  {
    takings: { as: ({ manager }) => manager, steps: toMoney },
    'no-takings': { as: ({ newOwner }) => newOwner, steps: toMoney },
    payments: {
      as: ({ manager }) => manager,
      steps: [
        ...toMoney,
        (page) => page.getByRole('group', { name: 'Стол 5' }).scrollIntoViewIfNeeded(),
      ],
    },
    period: { as: ({ manager }) => manager, steps: [...toMoney, 'Период', '3 марта', '11 марта'] },
    refund: { as: ({ manager }) => manager, steps: [...toMoney, 'Вернуть оплату'] },
  },
);
