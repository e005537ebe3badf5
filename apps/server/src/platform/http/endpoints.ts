import { accept, API_PREFIX, field, nameOf, Refusal, refuse, takesJsonBody } from '@dms/domain/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { admit, Download, system, type Caller, type Endpoint, type Services } from '../commands';
import { languageOf } from './errors';
import type { RateLimits } from './rate-limits';

export type Authenticate = (token: string) => Promise<Caller | Refusal>;

export interface Gate {
  services: Services;
  authenticate: Authenticate;
  limits: RateLimits;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

const pathParams = z.record(z.string(), field.id);
const commandHeaders = z.object({ 'idempotency-key': field.text(200).optional() });

function sendFile(reply: FastifyReply, { fileName, contentType, content }: Download) {
  // Whatever a file holds, it is never a page of this site.
  return reply
    .type(contentType)
    .header('content-disposition', `attachment; filename="${fileName.replace(/[^\w.-]+/g, '-')}"`)
    .header('content-security-policy', "default-src 'none'; sandbox")
    .send(content);
}

function serveEndpoint(app: FastifyInstance, { services, authenticate, limits }: Gate, endpoint: Endpoint) {
  const { route } = endpoint;
  if (route.roles.length === 0) throw new Error(`${nameOf(route)} does not say who may call it`);

  // Runs before the body is read, so that a stranger's upload costs nothing.
  async function identify(request: FastifyRequest) {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token ? await authenticate(token) : refuse.notSignedIn();
    if (caller instanceof Refusal) {
      await limits.ofAddress(request.ip);
      throw caller;
    }
    request.caller = caller;
    await limits.ofUser(caller.userId);
    admit(route, caller);
  }
  const countStranger = (request: FastifyRequest) => limits.ofAddress(request.ip);

  app.route({
    method: route.method,
    url: API_PREFIX + route.path,
    bodyLimit: route.upload?.maxBytes,
    onRequest: route.roles === 'public' ? countStranger : identify,
    async handler(request, reply) {
      const given = takesJsonBody(route) ? (request.body ?? {}) : request.query;
      const input = { ...accept(route.input, given), ...accept(pathParams, { ...(request.params as object) }) };
      const call = {
        services,
        caller: request.caller ?? system,
        language: languageOf(request),
        key: route.method === 'GET' ? undefined : accept(commandHeaders, request.headers)['idempotency-key'],
        bytes: route.upload && ((request.body as Buffer | undefined) ?? Buffer.alloc(0)),
        address: request.ip,
        userAgent: request.headers['user-agent'],
      };
      const answer = await endpoint.run(call, input);
      void reply.header('cache-control', 'no-store');
      return answer instanceof Download ? sendFile(reply, answer) : answer;
    },
  });
}

export async function serveEndpoints(app: FastifyInstance, gate: Gate, endpoints: Endpoint[]): Promise<void> {
  app.decorateRequest('caller', null);
  for (const endpoint of endpoints.filter(({ route }) => !route.upload)) serveEndpoint(app, gate, endpoint);

  await app.register(async (uploads) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
    for (const endpoint of endpoints.filter(({ route }) => route.upload)) serveEndpoint(uploads, gate, endpoint);
  });
}
