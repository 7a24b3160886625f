import { expect, it, jest } from '@jest/globals';
import * as Location from 'expo-location';
import { locator } from '../src/device/locator';

jest.mock('expo-location');
const location = jest.mocked(Location);

it.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['unasked', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
])('tells that access to location is %s', async (access, answer) => {
  const permission = answer as Location.LocationPermissionResponse;
  location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  expect([await locator.access(), await locator.ask()]).toEqual([access, access]);
});

it('reads the position', async () => {
  const fix = { coords: { latitude: 55.75, longitude: 37.62 } } as Location.LocationObject;
  location.getCurrentPositionAsync.mockResolvedValue(fix);
  expect(await locator.position()).toEqual({ lat: 55.75, lng: 37.62 });
});

it('reports access as denied when reading the permission throws', async () => {
  location.getForegroundPermissionsAsync.mockRejectedValue(new Error('No permissions module'));
  expect(await locator.access()).toBe('denied');
});

it('carries on without location when the phone throws', async () => {
  location.requestForegroundPermissionsAsync.mockRejectedValue(new Error('No activity'));
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are off'));
  expect([await locator.ask(), await locator.position()]).toEqual(['denied', null]);
});
