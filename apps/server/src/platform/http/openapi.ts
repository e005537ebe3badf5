import { API_PREFIX, fileOutput, takesJsonBody, type Route } from '@dms/domain/core';
import * as z from 'zod';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema: _, ...rest } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return rest;
}

const asJson = (schema: object) => ({ 'application/json': { schema } });
const asBytes = { 'application/octet-stream': {} };

const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
  details: z.record(z.string(), z.unknown()).optional(),
});

function describe(route: Route) {
  const input = jsonSchema(route.input, 'input');
  const hasBody = takesJsonBody(route);
  const text = { type: 'string' };
  return {
    summary: route.summary,
    description:
      route.roles === 'public'
        ? 'Public.'
        : `Roles: ${route.roles.join(', ')}.${route.ownerOnly ? ' Not staff logins.' : ''}`,
    tags: [route.path.split('/')[1]],
    security: route.roles === 'public' ? [] : [{ session: [] }],
    parameters: [
      ...Array.from(route.path.matchAll(/:(\w+)/g), ([, name]) => ({ name, in: 'path', required: true, schema: text })),
      ...Object.entries(hasBody ? {} : (input.properties ?? {})).map(([name, schema]) => ({
        name,
        in: 'query',
        required: input.required?.includes(name) ?? false,
        schema,
      })),
      ...(route.method === 'GET' ? [] : [{ name: 'Idempotency-Key', in: 'header', schema: text }]),
    ],
    requestBody: hasBody ? { content: asJson(input) } : route.upload && { content: asBytes },
    responses: {
      200: {
        description: 'Done',
        content: route.output === fileOutput ? asBytes : asJson(jsonSchema(route.output, 'output')),
      },
      '4XX': { description: 'Refused, and nothing changed', content: asJson({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

export function openApiDocument(routes: Route[]) {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const route of routes)
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = describe(route);
  return {
    openapi: '3.1.0',
    info: {
      title: 'B2B Distribution Management',
      version: '1',
      description: 'Money is paise, rates are basis points, quantities are pieces.',
    },
    servers: [{ url: API_PREFIX }],
    paths,
    components: {
      schemas: { Error: jsonSchema(errorBody, 'output') },
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
    },
  };
}
