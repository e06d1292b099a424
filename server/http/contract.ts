import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Audience } from '../context.ts';
import { Page } from '../lists/paging.ts';
import { invalidIssues, notFound } from './errors.ts';

const errorReply = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    record_id: z.string().optional().describe('With `already_saved`: the record that this `Draft-Id` made'),
  })
  .meta({ id: 'Refusal' });

const security: Record<Audience, Record<string, string[]>[]> = {
  anyone: [],
  account: [{ signInToken: [] }],
  resident: [{ signInToken: [] }],
  provider: [{ providerKey: [] }],
  gate: [{ gateKey: [] }, { providerKey: [] }],
};

/** Adds to a route's schema what follows from its feature and audience. */
export function describeRoute(
  schema: FastifySchema | undefined,
  feature: string,
  audience: Audience,
): FastifySchema {
  // A hidden route declares no replies. Given the error shape, it would use that shape for every reply.
  if (schema?.hide) return schema;
  const response = { ...(schema?.response as object), default: errorReply };
  return {
    ...schema,
    response,
    tags: [feature],
    security: security[audience],
    'x-audience': audience,
  } as FastifySchema;
}

/** Treats a blank query value as one that was left out. */
const withoutBlanks = (query: object) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

/** A reply keeps only the fields of its schema. A page that was read with the schema's own item has no others. */
const replyWriter: typeof serializerCompiler = (route) => {
  const checkAndWrite = serializerCompiler(route);
  const items: unknown = route.schema instanceof z.ZodObject && route.schema.shape.items;
  const itemShape = items instanceof z.ZodArray && items.element;
  return (reply) => (reply instanceof Page && reply.shape === itemShape ? reply.json : checkAndWrite(reply));
};

/** Makes the routes' zod schemas check requests, shape replies and write the OpenAPI document. */
export async function applyContract(app: FastifyInstance): Promise<void> {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart, method }) => (input) => {
    const given = httpPart === 'querystring' ? withoutBlanks(input) : (input ?? {});
    const { data, error } = schema.safeParse(given, { reportInput: true });
    if (!error) return { value: data };
    // A malformed id in a path gives 404. In a `PUT` the caller chooses the id, so there it gives 422.
    return { error: httpPart === 'params' && method !== 'PUT' ? notFound() : invalidIssues(error.issues) };
  });
  app.setSerializerCompiler(replyWriter);

  // Many HTTP clients name a content type on calls that have no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null, undefined),
  );

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Condominium Concierge API', version: '1' },
      components: {
        securitySchemes: {
          signInToken: {
            type: 'http',
            scheme: 'bearer',
            description:
              'From `POST /auth/verify`. An account with several units also sends `X-Resident-Id`.',
          },
          providerKey: {
            type: 'http',
            scheme: 'bearer',
            description: 'The value of `CONCIERGE_PROVIDER_KEY`.',
          },
          gateKey: {
            type: 'http',
            scheme: 'bearer',
            description: 'From `POST /provider/condominiums/{id}/gate-key`, for that condominium alone.',
          },
        },
      },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
}
