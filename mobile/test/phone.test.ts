import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import { createPhone } from '../src/device/phone';
import { SessionKeeper } from '../src/services/session-keeper';
import { createStore } from '../src/state/store';

jest.mock('expo-secure-store');
jest.mock('expo-web-browser');
jest.mock('expo-linking');
jest.mock('expo-notifications', () => ({ setNotificationHandler: () => undefined }));
jest.useFakeTimers();

const newPhone = () => createPhone('https://api.example.com');

beforeEach(() => void jest.clearAllMocks());

describe('the keychain', () => {
  const keychain = jest.mocked(SecureStore);

  async function startedKeeper() {
    const phone = newPhone();
    const keeper = new SessionKeeper(phone, createStore(phone.storage));
    await keeper.resume();
    return keeper;
  }

  it('resumes the session that it holds, and forgets it on signing out', async () => {
    keychain.getItemAsync.mockResolvedValue('kept');
    const keeper = await startedKeeper();
    expect(keeper.current()?.token).toBe('kept');

    await keeper.signOut();
    expect(keychain.deleteItemAsync).toHaveBeenCalledWith('session-token');
  });

  it('still lets a person sign in when it throws', async () => {
    keychain.getItemAsync.mockRejectedValue(new Error('Could not decrypt'));
    keychain.setItemAsync.mockRejectedValue(new Error('Could not encrypt'));
    const keeper = await startedKeeper();
    expect(keeper.current()?.token).toBeNull();

    await keeper.signIn('fresh');
    expect(keeper.current()?.token).toBe('fresh');
  });

  it('signs out even if deleting the token throws', async () => {
    keychain.getItemAsync.mockResolvedValue('kept');
    keychain.deleteItemAsync.mockRejectedValue(new Error('Could not delete'));
    const keeper = await startedKeeper();

    await keeper.signOut();

    expect(keeper.current()?.token).toBeNull();
  });
});

describe('connectivity', () => {
  it("turns off NetInfo's own reachability requests", () => {
    newPhone();
    const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
    expect(configuration?.reachabilityShouldRun?.()).toBe(false);
  });

  it('does not take an unknown state for being offline', () => {
    const heard: boolean[] = [];
    newPhone().connectivity.watch((connected) => heard.push(connected));
    const report = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
    for (const isConnected of [null, false, true]) report?.({ isConnected } as NetInfoState);
    expect(heard).toEqual([true, false, true]);
  });
});

describe('links', () => {
  it('returns no initial link when the system throws', async () => {
    jest.mocked(Linking.getInitialURL).mockRejectedValue(new Error('Could not get the URL'));
    expect(await newPhone().links.initial()).toBeNull();
  });

  it('passes on tapped links until told to stop', () => {
    const remove = jest.fn();
    const listen = jest.mocked(Linking.addEventListener).mockReturnValue({ remove } as never);
    const listener = jest.fn();

    const stop = newPhone().links.watch(listener);
    listen.mock.lastCall?.[1]({ url: 'https://api.example.com/v/1' });
    stop();

    expect(listener).toHaveBeenCalledWith('https://api.example.com/v/1');
    expect(remove).toHaveBeenCalled();
  });
});

describe('the in-app browser', () => {
  const browser = jest.mocked(WebBrowser);

  it('opens the page under our green bar', async () => {
    await newPhone().browser.open('https://pay.example.com');
    expect(browser.openBrowserAsync).toHaveBeenCalledWith(
      'https://pay.example.com',
      expect.objectContaining({ toolbarColor: '#23361F' }),
    );
  });

  it('tells its caller when the phone has no browser', async () => {
    browser.openBrowserAsync.mockRejectedValueOnce(new Error('No matching activity'));
    await expect(newPhone().browser.open('https://pay.example.com')).rejects.toThrow();
  });

  it('closes the page where the platform can, even if it is already gone', () => {
    browser.dismissBrowser.mockRejectedValue(new Error('There is no browser to dismiss'));
    newPhone().browser.close();
    expect(browser.dismissBrowser).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });
});
