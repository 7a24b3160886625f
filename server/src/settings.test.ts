import { expect, test } from 'vitest';
import { readSettings } from './settings';

const required = {
  DATABASE_URL: 'postgres://app@db.example/samobranka',
  PUBLIC_URL: 'https://samobranka.example/',
  APP_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'hello@samobranka.example',
  SMS_URL: 'https://sms.example/send?to={phone}&text={text}',
  SMS_SUCCESS_PATTERN: '^OK',
  PAYMENT_SERVICE_URL: 'https://pay.example/v3',
  PAYMENT_SHOP_ID: '1',
  PAYMENT_SECRET: 'secret',
};

test('the required settings are enough, and the rest default to the safe side', () => {
  expect(readSettings(required)).toMatchObject({
    PUBLIC_URL: 'https://samobranka.example',
    HOST: '127.0.0.1',
    TRUST_PROXY: false,
    CORS_ORIGINS: [],
  });
});

test.each(Object.keys(required))('%s has no default', (name) => {
  expect(() => readSettings({ ...required, [name]: '' })).toThrow(`${name}: is not set`);
});

test('one message lists every wrong setting', () => {
  const wrong = {
    PUBLIC_URL: 'http://samobranka.example',
    APP_SECRET: 'short',
    SMS_SUCCESS_PATTERN: '(',
  };
  expect(() => readSettings({ ...required, ...wrong })).toThrow(
    /PUBLIC_URL: must be https.*APP_SECRET: must have 32.*SMS_SUCCESS_PATTERN: must be a regular/s,
  );
});

test('plain http is allowed on loopback only', () => {
  const withPayments = (url) => readSettings({ ...required, PAYMENT_SERVICE_URL: url });
  expect(withPayments('http://127.0.0.1:9000').PAYMENT_SERVICE_URL).toBe('http://127.0.0.1:9000');
  expect(() => withPayments('http://127.0.0.1.example')).toThrow('must be https');
});

test('"false" switches a setting off', () => {
  expect(readSettings({ ...required, FISCAL_RECEIPTS: 'false' }).FISCAL_RECEIPTS).toBe(false);
});
