import { z } from 'zod';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

function isSecure(address: string): boolean {
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK.test(hostname));
}

function isPattern(source: string): boolean {
  try {
    new RegExp(source);
    return true;
  } catch {
    return false;
  }
}

const secureAddress = z.url({ abort: true }).refine(isSecure, 'must be https, except on loopback');
const baseAddress = secureAddress.transform((address) => address.replace(/\/+$/, ''));
const port = z.coerce.number().int().min(0).max(65535);
const count = z.coerce.number().int().min(0);
const list = z
  .string()
  .transform((value) => value.split(/[\s,]+/).filter(Boolean))
  .default([]);

const databaseSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const serverSettings = databaseSettings.extend({
  PUBLIC_URL: baseAddress,
  APP_SECRET: z.string().min(32, 'must have 32 characters or more'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  SMS_URL: secureAddress.includes('{phone}').includes('{text}'),
  SMS_SUCCESS_PATTERN: z.string().refine(isPattern, 'must be a regular expression'),
  PAYMENT_SERVICE_URL: baseAddress,
  PAYMENT_SHOP_ID: z.string(),
  PAYMENT_SECRET: z.string(),

  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  TRUST_PROXY: z.union([z.stringbool(), z.string()]).default(false),
  CORS_ORIGINS: list,
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  DATABASE_POOL_SIZE: count.min(2).default(10),
  STATEMENT_TIMEOUT_MS: count.min(100).default(10_000),
  MAX_QUEUED_QUERIES: count.min(1).default(1000),

  SMS_DAILY_CODES: count.default(5000),
  SMS_DAILY_NOTICES: count.default(0),
  EMAIL_DOMAINS: list,
  CONSENT_URL: secureAddress.optional(),

  PAYMENT_SAVED_CARDS: z.stringbool().default(false),
  PAYMENT_SBP: z.stringbool().default(false),
  FISCAL_RECEIPTS: z.stringbool().default(false),

  IOS_APP_IDS: list,
  IOS_STORE_URL: secureAddress.optional(),
  ANDROID_PACKAGE: z.string().default('ru.samobranka.app'),
  ANDROID_CERT_FINGERPRINTS: list,
  ANDROID_STORE_URL: secureAddress.optional(),
});

export type Settings = z.output<typeof serverSettings>;
export type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {}

function read<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const filled = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(filled, {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;
  const faults = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new SettingsError(['These settings are wrong:', ...faults].join('\n'));
}

export function readSettings(environment: Environment): Settings {
  return read(serverSettings, environment);
}

export function readDatabaseUrl(environment: Environment): string {
  return read(databaseSettings, environment).DATABASE_URL;
}
