import { refusalBody } from '@samobranka/core/contract/common';
import type { Route } from '@samobranka/core/contract/route';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../context';
import type { Caller } from '../http/caller';
import type { Endpoint } from '../http/endpoint';
import { languageOf } from '../http/language';
import { admit } from './access';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export function schemaOf({ params, query, body, reply }: Route): FastifySchema {
  return {
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(reply && { 200: reply }), '4xx': refusalBody },
  };
}

/** A reply passes through its schema, so a column that the contract does not name cannot leak. */
function serializerFor({ schema }: { schema: z.ZodType }): (reply: unknown) => string {
  let compiled: z.ZodType | undefined;
  return (reply) => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
}

// A phone's own HTTP cache would keep a user's replies after they sign out.
const API_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

function serveEndpoint(app: FastifyInstance, context: Context, { route, handle }: Endpoint): void {
  app.route({
    method: route.method,
    url: route.path,
    schema: schemaOf(route),
    // Before the body is read, so that strangers cost nothing.
    onRequest: async (request, reply) => {
      reply.headers(API_HEADERS);
      if (route.access !== 'public') request.caller = await admit(context, route, request);
    },
    handler: async (request, reply) => {
      const { caller, params, query, body } = request;
      const language = languageOf(request);
      const answer = await handle(context, {
        caller,
        params,
        query,
        body,
        language,
        request,
        reply,
      });
      return answer ?? (reply.sent ? reply : reply.code(204).send());
    },
  });
}

const takesBody = ({ route }: Endpoint): boolean => Boolean(route.body ?? route.upload);

/** Serves each route of the contract behind its access check and schemas. */
export async function serveApi(
  app: FastifyInstance,
  context: Context,
  endpoints: Endpoint[],
): Promise<void> {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerFor);
  app.decorateRequest('caller', null);

  for (const endpoint of endpoints.filter(takesBody)) serveEndpoint(app, context, endpoint);
  await app.register(async (bodiless) => {
    // Many clients name a content type even with no body, which the usual parsers refuse.
    bodiless.removeAllContentTypeParsers();
    bodiless.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) =>
      done(null),
    );
    for (const endpoint of endpoints) {
      if (!takesBody(endpoint)) serveEndpoint(bodiless, context, endpoint);
    }
  });
}
