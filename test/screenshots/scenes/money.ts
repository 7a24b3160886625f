import { addTakings } from '../../support/takings';
import { scenes } from '../scenes';

const toMoney = ['Зал', 'Настройки заведения', 'Деньги'];

scenes((world) => addTakings(world, [21_400, 18_900, 26_350, 31_200, 48_300]), {
  takings: { as: ({ manager }) => manager, steps: toMoney },
  period: { as: ({ manager }) => manager, steps: [...toMoney, 'Период', '3 марта', '11 марта'] },
  refund: { as: ({ manager }) => manager, steps: [...toMoney, 'Вернуть оплату'] },
});
