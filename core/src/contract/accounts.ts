import { z } from 'zod';
import { id, instant, languages, text } from './common';
import { emailAddress, mobilePhone } from './contacts';
import { defineRoutes } from './route';
import { venueBrief } from './venue-brief';
import { cityId } from './venues';

export const CODE_LENGTH = 6;
export const RESEND_SECONDS = 60;
export const CONSENT_PATH = '/consent';

const displayName = text(2, 40);

/** A switch for each topic's pushes, and one for mail or SMS about what stays unread. */
const notificationSettings = z.object({
  bookings: z.boolean(),
  preorders: z.boolean(),
  payments: z.boolean(),
  posts: z.boolean(),
  work: z.boolean(),
  mailOrSms: z.boolean(),
});
export type NotificationSettings = z.output<typeof notificationSettings>;

const user = z
  .object({
    id,
    /** Empty until the first sign-in has asked for it. */
    displayName: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    city: z.string(),
    language: z.enum(languages),
    notifications: notificationSettings,
    role: z.enum(['guest', 'staff']),
    venueId: id.nullable(),
    venue: venueBrief.nullable(),
    isManager: z.boolean(),
    createdAt: instant,
  })
  .meta({ id: 'User' });
export type User = z.output<typeof user>;

const profileChanges = z
  .object({
    displayName,
    city: cityId,
    language: z.enum(languages),
    notifications: notificationSettings.partial(),
  })
  .partial();
export type ProfileChanges = z.output<typeof profileChanges>;

const signedIn = z.object({ token: z.string(), user }).meta({ id: 'SignedIn' });
export type SignedIn = z.output<typeof signedIn>;

export const nameForm = z.object({ displayName });
export const phoneForm = z.object({ phone: mobilePhone });
export const emailForm = z.object({ email: emailAddress });
export const codeForm = phoneForm.extend({ code: z.string().length(CODE_LENGTH).regex(/^\d+$/) });
const linkForm = z.object({ token: text(1, 200) });

export const authRoutes = defineRoutes('auth', {
  startPhone: {
    method: 'POST',
    path: '/auth/phone/start',
    summary: 'Send a one-time code by SMS',
    access: 'public',
    body: phoneForm,
  },
  verifyPhone: {
    method: 'POST',
    path: '/auth/phone/verify',
    summary: 'Sign in with the code; the first time, this makes the account',
    access: 'public',
    body: codeForm,
    reply: signedIn,
  },
  sendLink: {
    method: 'POST',
    path: '/auth/email/link',
    summary: 'Send a sign-in link by e-mail',
    access: 'public',
    body: emailForm,
  },
  verifyLink: {
    method: 'POST',
    path: '/auth/email/verify',
    summary: "Sign in with the link's token; the first time, this makes the account",
    access: 'public',
    body: linkForm,
    reply: signedIn,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'user',
  },
});

export const meRoutes = defineRoutes('me', {
  read: { method: 'GET', path: '/me', summary: 'My profile', access: 'user', reply: user },
  update: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change my name, city, language or notification settings',
    access: 'user',
    body: profileChanges,
    reply: user,
  },
  erase: { method: 'DELETE', path: '/me', summary: 'Delete my data', access: 'user' },
  startPhone: {
    method: 'POST',
    path: '/me/phone/start',
    summary: 'Send a code to the number that I want on my account',
    access: 'user',
    body: phoneForm,
  },
  verifyPhone: {
    method: 'POST',
    path: '/me/phone/verify',
    summary: 'Add or change my number with its code',
    access: 'user',
    body: codeForm,
    reply: user,
  },
  sendLink: {
    method: 'POST',
    path: '/me/email/link',
    summary: 'Send a link to the e-mail that I want on my account',
    access: 'user',
    body: emailForm,
  },
  verifyLink: {
    method: 'POST',
    path: '/me/email/verify',
    summary: "Add or change my e-mail with its link's token",
    access: 'user',
    body: linkForm,
    reply: user,
  },
});
