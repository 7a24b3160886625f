import { afterAll, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { meRoutes, type User } from '@samobranka/core/contract/accounts';
import { linkTo } from '@samobranka/core/contract/links';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, BackHandler, Platform } from 'react-native';
import { createApp } from '../app/App';
import { FieldError } from '../src/components';
import { createPhone } from '../src/device/phone';
import type { Device } from '../src/device/ports/device';
import { cannedServer } from './support/canned-server';

jest.mock('expo-secure-store', () => ({ getItemAsync: async () => 'session' }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: () => undefined,
  getPermissionsAsync: async () => ({ granted: true }),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
}));
jest.useFakeTimers();
afterAll(() => void jest.clearAllTimers());

// The test renderer has no native handles, and the bottom sheet warns when it gets none.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

/** Replaces `module.addEventListener`, and returns the set of its current listeners. */
function trackListeners(module: typeof AppState | typeof BackHandler) {
  const listeners = new Set<(event?: unknown) => unknown>();
  jest.spyOn(module, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

const appStateListeners = trackListeners(AppState);
const backPressListeners = trackListeners(BackHandler);
const openSockets = new Set<object>();

class TrackedSocket {
  constructor() {
    openSockets.add(this);
  }
  close(): void {
    openSockets.delete(this);
  }
}

async function setAppState(state: typeof AppState.currentState): Promise<void> {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

/** Calls the listeners as Android does: the latest first, until one returns true. */
async function pressBackButton(): Promise<void> {
  await act(async () => void [...backPressListeners].reverse().some((listener) => listener()));
}

function startApp(deviceOverrides: Partial<Device> = {}): void {
  const user = { displayName: 'Анна', city: 'moscow', role: 'guest' } as User;
  cannedServer().answer(meRoutes.read, user);
  Object.assign(globalThis, { WebSocket: TrackedSocket });
  const phone = createPhone('https://api.example.com');
  const storage = { ...phone.storage, getItem: async () => null };
  const App = createApp({ ...phone, storage, ...deviceOverrides });
  render(<App />);
}

async function openThemeSheet(): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name: 'Профиль' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Тема/ }));
  await screen.findByRole('radio', { name: 'Тёмная' });
}

beforeEach(() => {
  AppState.currentState = 'active';
});

describe('an open sheet', () => {
  beforeEach(async () => {
    startApp();
    await openThemeSheet();
  });

  it('hides the screen behind it from TalkBack', () => {
    const hiddenViews = screen.UNSAFE_getAllByProps({
      importantForAccessibility: 'no-hide-descendants',
    });
    const hiddenTabs = hiddenViews.flatMap((view) => view.findAllByProps({ role: 'tab' }));
    expect(hiddenTabs.length).toBeGreaterThan(0);
  });

  it("closes on the system's back action, and the screen stays", async () => {
    if (Platform.OS === 'android') await pressBackButton();
    else fireEvent(screen.getByRole('radio', { name: 'Тёмная' }), 'accessibilityEscape');

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.queryAllByRole('radio')).toHaveLength(0);
    expect(screen.getByRole('tab', { name: 'Профиль', selected: true })).toBeTruthy();
  });
});

it('passes the chosen theme to the system', async () => {
  const setColorScheme = jest.fn();
  startApp({ setColorScheme });
  await openThemeSheet();

  fireEvent.press(screen.getByRole('radio', { name: 'Тёмная' }));

  expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
});

it('keeps the live socket open except in the background', async () => {
  startApp();
  await screen.findByRole('tab', { name: 'Профиль' });

  const socketCounts = [];
  for (const state of ['inactive', 'background', 'active'] as const) {
    await setAppState(state);
    socketCounts.push(openSockets.size);
  }

  expect(socketCounts).toEqual([1, 0, 1]);
});

it('opens the screen of the link that started the app', async () => {
  const billLink = 'https://api.example.com/b/0123456789abcdef0123456789abcdef';
  startApp({ links: { initial: async () => billLink, watch: () => () => undefined } });

  expect(await screen.findByRole('heading', { name: 'Оплатить счёт' })).toBeTruthy();
});

it('handles a mailed link that starts a new activity in a running process', async () => {
  const signInLink = linkTo('https://api.example.com', { kind: 'signIn', value: 'a'.repeat(43) });
  const links = { initial: jest.fn(async () => null), watch: () => () => undefined };
  startApp({ links });
  await screen.findByRole('tab', { name: 'Профиль' });
  screen.unmount();

  links.initial.mockResolvedValue(signInLink);
  startApp({ links });

  expect(await screen.findByText(/^Вы уже вошли/)).toBeTruthy();
});

it("announces a field's error to VoiceOver, which has no live regions", () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();

  render(<FieldError message="Заполните это поле" />);

  const messages = announce.mock.calls.map(([message]) => message);
  expect(messages).toEqual(Platform.OS === 'ios' ? ['Заполните это поле'] : []);
});
