import { authRoutes, type User } from '@samobranka/core/contract/accounts';
import type { CaughtMessage } from '../stand-ins/message-catchers';
import { apiClient, type ApiClient } from './api-client';
import type { World } from './world';

export function messagesTo(world: World, contact: string): CaughtMessage[] {
  return world.catchers.messages.filter(({ to }) => to === contact);
}

function findInLastMessage(world: World, contact: string, pattern: RegExp): string {
  const match = messagesTo(world, contact).at(-1)?.text.match(pattern)?.[0];
  if (!match) throw new Error(`No message to ${contact} holds ${pattern}`);
  return match;
}

export const lastCode = (world: World, phone: string): string =>
  findInLastMessage(world, phone, /\d{6}/);
export const lastLink = (world: World, email: string): string =>
  findInLastMessage(world, email, /http\S+/);
export const tokenOf = (link: string): string => link.slice(link.lastIndexOf('/') + 1);
export const otherCode = (code: string): string => (code === '000000' ? '000001' : '000000');

/** Signs in as a person does, through the SMS. */
export async function signInByPhone(
  world: World,
  phone: string,
): Promise<User & ApiClient & { token: string }> {
  await world.nobody.call(authRoutes.startPhone, { body: { phone } });
  const body = { phone, code: lastCode(world, phone) };
  const { token, user } = await world.nobody.call(authRoutes.verifyPhone, { body });
  return { ...user, ...apiClient(world.url, token), token };
}
