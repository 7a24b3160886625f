import { pickFile } from '../../browser/support/files';
import { addDishes } from '../../support/menus';
import { addManager, addStaff } from '../../support/people';
import { addVenue } from '../../support/venues';
import { scenes } from '../scenes';

const editor = ['Зал', 'Настройки заведения', 'Меню'];

const springMenu = `Раздел;Название;Цена;Вес, г
Горячее;Пельмени с судаком;690;
Горячее;Вареники с картошкой;420;260
Горячее;Блины;145/180;
Супы;Щи зелёные;390;300
Напитки;Морс;200;`;

scenes(
  async (world) => {
    const venue = await addVenue(world);
    await addDishes(world, venue, [
      {
        name: 'Пельмени с судаком',
        price: 64_000,
        weight: '280 г',
        description: 'Со сметаной и щучьей икрой',
        allergens: ['gluten', 'fish', 'milk'],
      },
      { name: 'Бефстроганов', price: 80_000, weight: '320 г', available: false },
      { category: 'Десерты', name: 'Медовик', price: 38_000, weight: '140 г' },
      { category: 'Напитки', name: 'Чайник сбитня', price: 60_000, weight: '0,9 л' },
      { category: 'Напитки', name: 'Морс', price: 20_000 },
    ]);
    return { manager: await addManager(world, venue), waiter: await addStaff(world, venue) };
  },
  {
    'menu-editor': { as: ({ manager }) => manager, steps: editor },
    'stop-list': { as: ({ waiter }) => waiter, steps: [...editor, 'Стоп-лист'] },
    'edit-dish': { as: ({ manager }) => manager, steps: [...editor, 'Пельмени'] },
    'new-dish': {
      as: ({ manager }) => manager,
      steps: [...editor, 'Добавить блюдо', 'Добавить в меню'],
    },
    categories: { as: ({ manager }) => manager, steps: [...editor, 'Разделы'] },
    'rename-category': { as: ({ manager }) => manager, steps: [...editor, 'Разделы', 'Десерты'] },
    'import-guide': { as: ({ manager }) => manager, steps: [...editor, 'Из файла'] },
    'import-preview': {
      as: ({ manager }) => manager,
      steps: [
        ...editor,
        'Из файла',
        (page) => pickFile(page, 'Выбрать файл', 'Весна.csv', springMenu),
        (page) => page.getByText('Проверьте в файле').waitFor(),
      ],
    },
  },
);
