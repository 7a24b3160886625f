import { afterAll, expect, it, jest } from '@jest/globals';
import { authRoutes, meRoutes, type User } from '@samobranka/core/contract/accounts';
import { bookingRoutes, staffBookingRoutes } from '@samobranka/core/contract/bookings';
import { favouriteRoutes } from '@samobranka/core/contract/favourites';
import { loyaltyRoutes } from '@samobranka/core/contract/loyalty';
import { venueRoutes } from '@samobranka/core/contract/venues';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { setItemAsync } from 'expo-secure-store';
import { AppRegistry } from 'react-native';
import { cannedServer } from './support/canned-server';

jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => null,
  setItemAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: () => undefined,
  getPermissionsAsync: async () => ({ granted: true }),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
  dismissAllNotificationsAsync: async () => undefined,
}));

// The cache's timers would otherwise keep jest waiting for days.
jest.useFakeTimers();
afterAll(() => void jest.clearAllTimers());

const venue = {
  id: '6f1c7a52-0c1e-4d0b-9a55-3f6a1b2c4d5e',
  name: 'Тесто и пар',
  address: 'Покровка, 17',
  cuisines: ['russian'],
  cover: null,
  utcOffsetMinutes: 180,
};

const waiter = {
  id: '0b9d3e64-5a7f-4c21-8e10-7c2d9f4a6b38',
  displayName: 'Олег',
  phone: '+79000000001',
  email: null,
  city: 'moscow',
  language: 'ru',
  notifications: {
    bookings: true,
    preorders: true,
    payments: true,
    posts: true,
    work: true,
    mailOrSms: true,
  },
  role: 'staff',
  venueId: venue.id,
  venue,
  isManager: false,
  createdAt: '2027-03-12T12:00:00Z',
} satisfies User;

function startApp(): void {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  // Expo registers a placeholder first.
  const App = register.mock.lastCall?.[1]();
  if (!App) throw new Error('The entry registered no app');
  render(<App />);
}

it('signs in from the production entry and opens each tab', async () => {
  const server = cannedServer();
  server.answer(authRoutes.startPhone, undefined);
  server.answer(authRoutes.verifyPhone, { token: 'session', user: waiter });
  server.answer(meRoutes.read, waiter);
  for (const list of [
    venueRoutes.list,
    favouriteRoutes.list,
    bookingRoutes.list,
    loyaltyRoutes.balances,
    staffBookingRoutes.list,
  ]) {
    server.answer(list, { items: [], nextCursor: null });
  }
  startApp();

  fireEvent.changeText(await screen.findByLabelText('Номер телефона'), waiter.phone);
  fireEvent.press(screen.getByRole('checkbox'));
  fireEvent.press(screen.getByRole('button', { name: 'Получить код' }));
  fireEvent.changeText(await screen.findByLabelText('Код из SMS'), '123456');

  await screen.findByRole('tab', { name: 'Места', selected: true });
  expect(setItemAsync).toHaveBeenCalledWith('session-token', 'session', expect.anything());

  const shownOnTab = {
    Места: 'Здесь пока нет заведений',
    Избранное: /^В избранном пусто/,
    Визиты: 'Визитов пока нет',
    Бонусы: 'Баллов пока нет',
    Зал: 'На этот день броней нет',
    Профиль: 'Олег',
  };
  for (const [name, text] of Object.entries(shownOnTab)) {
    fireEvent.press(screen.getByRole('tab', { name }));
    expect(await screen.findAllByText(text)).not.toHaveLength(0);
  }
});
