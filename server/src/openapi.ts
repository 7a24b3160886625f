import swagger from '@fastify/swagger';
import type { Access, Route } from '@samobranka/core/contract/route';
import { fastify } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { version } from '../package.json';
import { endpoints } from './endpoints';
import { schemaOf } from './plugins/api';

const callers: Record<Access | NonNullable<Route['alsoFor']>, string> = {
  public: 'anybody',
  user: 'anybody signed in',
  staff: "the venue's staff",
  manager: "the venue's managers",
  visitor: "visitors of a bill's web page",
  till: "the venue's till",
};

const oneFile = {
  required: true,
  content: {
    'multipart/form-data': {
      schema: { type: 'object', properties: { file: { type: 'string', format: 'binary' } } },
    },
  },
};

function notesOn({ subject, summary, access, alsoFor }: Route): object {
  return {
    tags: [subject],
    summary,
    description: `For ${callers[access]}${alsoFor ? ` and ${callers[alsoFor]}` : ''}.`,
    security: access === 'public' ? [] : [{ bearer: [] }],
  };
}

/** Each named schema gets an input and an output component, and most need only one of them. */
function removeUnusedSchemas(description: { components?: { schemas?: object } }): object {
  const json = JSON.stringify(description);
  const schemas = Object.entries(description.components?.schemas ?? {});
  const usedSchemas = schemas
    .filter(([name]) => json.includes(`"#/components/schemas/${name}"`))
    // Zod lists them in the order in which their modules were loaded, which varies.
    .toSorted(([first], [second]) => first.localeCompare(second, 'en'));
  const components = { ...description.components, schemas: Object.fromEntries(usedSchemas) };
  const pruned = { ...description, components };

  // A removed schema may have held the only reference to another.
  return usedSchemas.length < schemas.length ? removeUnusedSchemas(pruned) : pruned;
}

/** The OpenAPI description of every route that the server serves. */
export async function describeApi(): Promise<object> {
  const app = fastify();
  // Nothing is served here, so nothing needs compiling.
  app.setValidatorCompiler(() => () => true).setSerializerCompiler(() => String);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Samobranka', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  for (const { route } of endpoints) {
    const schema = { ...notesOn(route), ...schemaOf(route) };
    app.route({ method: route.method, url: route.path, schema, handler: () => null });
  }
  await app.ready();

  const description = app.swagger();
  for (const { route } of endpoints.filter(({ route }) => route.upload)) {
    const operations = description.paths?.[route.path.replace(/:(\w+)/g, '{$1}')];
    Object.assign(operations?.[route.method === 'PUT' ? 'put' : 'post'] ?? {}, {
      requestBody: oneFile,
    });
  }
  return 'components' in description ? removeUnusedSchemas(description) : description;
}
