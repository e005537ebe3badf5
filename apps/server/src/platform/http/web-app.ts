import { refuse } from '@dms/domain/core';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}\.[\w.]+$/;
const FOR_A_YEAR = 'public, max-age=31536000, immutable';

/** Serves the app's web build. Any address outside the API is one of its screens. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      void reply.header('cache-control', NAMED_BY_CONTENT.test(path) ? FOR_A_YEAR : 'no-cache'),
  });
  app.setNotFoundHandler((request, reply) => {
    const isScreen =
      request.method === 'GET' && !request.url.startsWith('/api/') && request.headers.accept?.includes('text/html');
    if (!isScreen) throw refuse.noSuchRoute();
    return reply.sendFile('index.html');
  });
}
