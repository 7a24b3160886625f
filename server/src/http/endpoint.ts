import type { Language } from '@samobranka/core/contract/common';
import type { Parsed, Reply, Route } from '@samobranka/core/contract/route';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Caller, StaffCaller } from './caller';

interface CallerByAccess {
  public: null;
  user: Caller;
  staff: StaffCaller;
  manager: StaffCaller;
}

/** A request that has passed its route's access check and schemas. */
interface Call<R extends Route> {
  caller: CallerByAccess[R['access']];
  params: Parsed<R, 'params'>;
  query: Parsed<R, 'query'>;
  body: Parsed<R, 'body'>;
  language: Language;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Answer<R> = R extends { reply: unknown } ? Reply<R> : unknown;
type Handler<R extends Route> = (context: Context, call: Call<R>) => Answer<R> | Promise<Answer<R>>;

export interface Endpoint {
  route: Route;
  handle: (context: Context, call: Record<keyof Call<Route>, unknown>) => unknown;
}

export function endpoint<R extends Route>(route: R, handle: NoInfer<Handler<R>>): Endpoint {
  return { route, handle: handle as Endpoint['handle'] };
}
