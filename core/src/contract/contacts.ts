import { z } from 'zod';
import { readRussianMobile } from '../rules/phone';

/** A Russian mobile number as people write it. Comes out in E.164. */
export const mobilePhone = z
  .string()
  .max(32)
  .refine((typed) => readRussianMobile(typed) !== null)
  .overwrite((typed) => readRussianMobile(typed) ?? typed);

export const emailAddress = z.string().trim().toLowerCase().max(254).check(z.email());

export const contactKinds = ['phone', 'email'] as const;
export type ContactKind = (typeof contactKinds)[number];

export type Contact = { phone: string } | { email: string };

/** For a field or an argument that takes either. */
export function readContact(typed: string): Contact | null {
  const { data: phone } = mobilePhone.safeParse(typed);
  if (phone) return { phone };
  const { data: email } = emailAddress.safeParse(typed);
  return email ? { email } : null;
}
