import type { Route } from '@samobranka/core/contract/route';
import type { FastifyRequest } from 'fastify';
import type { DataContext } from '../context';
import type { Caller } from '../http/caller';
import { findCaller } from '../modules/accounts/sessions';
import { forbidden, Refusal } from '../refusal';

function mayCall(caller: Caller, route: Route): boolean {
  if (caller.kind !== 'person' && caller.kind !== route.alsoFor) return false;
  if (route.access === 'user') return true;
  return caller.venueId !== null && (route.access === 'staff' || caller.isManager);
}

export async function admit(
  context: DataContext,
  route: Route,
  request: FastifyRequest,
): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = token ? await findCaller(context, token) : null;
  if (!caller) {
    throw new Refusal(401, 'signed_out', { ru: 'Войдите ещё раз', en: 'Please sign in again' });
  }
  if (!mayCall(caller, route)) throw forbidden();
  return caller;
}
