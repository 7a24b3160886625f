import { expect, test } from 'vitest';
import { networkOf } from './network';

test('addresses of one IPv6 subscriber count together, and apart from the next', () => {
  const network = networkOf({ ip: '2001:db8:0:1::7' });
  expect(networkOf({ ip: '2001:0db8:0000:0001:aaaa:bbbb:cccc:dddd' })).toBe(network);
  expect(networkOf({ ip: '2001:db8:0:2::7' })).not.toBe(network);
});

test('an IPv4 address stays itself on a dual-stack socket', () => {
  expect(networkOf({ ip: '::ffff:192.0.2.1' })).toBe('192.0.2.1');
});
