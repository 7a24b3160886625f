import { refusalBody } from '@samobranka/core/contract/common';
import type { Route } from '@samobranka/core/contract/route';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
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

/** Serves each route of the contract behind its access check and schemas. */
export function serveApi(app: FastifyInstance, context: Context, endpoints: Endpoint[]): void {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.decorateRequest('caller', null);

  for (const { route, handle } of endpoints) {
    app.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(route),
      // Before the body is read, so that strangers cost nothing.
      onRequest: async (request) => {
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
}
