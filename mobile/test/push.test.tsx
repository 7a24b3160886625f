import { afterAll, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { meRoutes, type User } from '@samobranka/core/contract/accounts';
import { inboxRoutes, type InboxEntry } from '@samobranka/core/contract/inbox';
import { focusManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createApp } from '../app/App';
import { notifier } from '../src/device/notifier';
import { createPhone } from '../src/device/phone';
import type { PushChannel } from '../src/device/ports/push';
import { cannedServer } from './support/canned-server';

jest.mock('expo-secure-store', () => ({ getItemAsync: async () => 'session' }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: {},
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
}));
jest.useFakeTimers();
afterAll(() => void jest.clearAllTimers());

const system = jest.mocked(Notifications);
const permission = (granted: boolean, canAskAgain = true) =>
  ({ granted, canAskAgain }) as Notifications.NotificationPermissionsStatus;

const entry: InboxEntry = {
  id: '11111111-1111-4111-8111-111111111111',
  type: 'booking_confirmed',
  subjectId: '22222222-2222-4222-8222-222222222222',
  venueId: '33333333-3333-4333-8333-333333333333',
  venueName: 'Тесто и пар',
  title: 'Бронь подтверждена',
  body: 'Тесто и пар · 12 марта, 19:00',
  read: false,
  muted: false,
  createdAt: '2027-03-12T12:00:00Z',
};

beforeEach(() => {
  jest.clearAllMocks();
  system.getPermissionsAsync.mockResolvedValue(permission(true));
});

async function startApp(role: User['role'], pushChannel?: PushChannel) {
  const server = cannedServer();
  server.answer(meRoutes.read, { displayName: 'Анна', city: 'moscow', role } as User);
  server.answer(inboxRoutes.list, { items: [], nextCursor: null });
  const phone = createPhone('https://api.example.com');
  const App = createApp({
    ...phone,
    storage: { ...phone.storage, getItem: async () => null },
    pushChannel,
  });
  render(<App />);
  await screen.findByRole('tab', { name: 'Профиль' });
  return server;
}

async function startAndPush() {
  const channel = {
    register: jest.fn(async () => undefined),
    onMessage: jest.fn<PushChannel['onMessage']>(),
  };
  await startApp('guest', channel);
  expect(channel.register).toHaveBeenCalledTimes(1);
  await act(async () => channel.onMessage.mock.lastCall?.[0](entry));
}

describe('a push', () => {
  it('goes from the channel to expo-notifications, and its tap starts the app on its subject', async () => {
    await startAndPush();
    const request = system.scheduleNotificationAsync.mock.lastCall?.[0];
    expect(request?.content).toMatchObject({ title: entry.title, body: entry.body });
    expect(system.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );

    screen.unmount();
    const tap = { notification: { request } } as Notifications.NotificationResponse;
    system.getLastNotificationResponse.mockReturnValueOnce(tap);
    await startApp('guest');

    await screen.findByRole('tab', { name: 'Визиты', selected: true });
    expect(system.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('is offered in a toast while permission can still be asked for', async () => {
    system.getPermissionsAsync.mockResolvedValue(permission(false));
    await startAndPush();
    await screen.findByText(/Нажмите, чтобы получать уведомления/);
    expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

it('gives staff a toast and a haptic for new work, with no channel at all', async () => {
  const server = await startApp('staff');
  const work: InboxEntry = { ...entry, type: 'staff_order_placed', title: 'Новый заказ № 7' };
  await act(() => jest.advanceTimersByTimeAsync(100));
  jest.setSystemTime(Date.now() + 60_000);

  server.answer(inboxRoutes.list, { items: [work], nextCursor: null });
  await act(async () => focusManager.onFocus());

  await screen.findByText(work.title);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

describe('the notifier', () => {
  it.each([
    ['granted', permission(true)],
    ['askable', permission(false)],
    ['blocked', permission(false, false)],
  ])('reads a permission as %s', async (access, answer) => {
    system.getPermissionsAsync.mockResolvedValue(answer);
    system.requestPermissionsAsync.mockResolvedValue(answer);
    expect([await notifier.access(), await notifier.ask()]).toEqual([access, access]);
  });

  it('reports access as blocked when reading the permission throws', async () => {
    system.getPermissionsAsync.mockRejectedValueOnce(new Error('Unavailable'));
    expect(await notifier.access()).toBe('blocked');
  });

  it('carries on when the system throws', async () => {
    const failure = new Error('Unavailable');
    system.requestPermissionsAsync.mockRejectedValueOnce(failure);
    system.scheduleNotificationAsync.mockRejectedValueOnce(failure);
    system.dismissAllNotificationsAsync.mockRejectedValueOnce(failure);

    const outcomes = await Promise.all([notifier.ask(), notifier.show(entry), notifier.clear()]);

    expect(outcomes).toEqual(['blocked', undefined, undefined]);
  });
});
