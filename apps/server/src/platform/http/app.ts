import { API_PREFIX } from '@dms/domain/core';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import type { Endpoint, Services } from '../commands';
import { serveSockets } from '../live/sockets';
import type { Settings } from '../settings';
import { serveEndpoints, type Authenticate } from './endpoints';
import { answerError } from './errors';
import { openApiDocument } from './openapi';
import { serveWebApp } from './web-app';

const MAX_JSON_BYTES = 2 * 1024 * 1024;

interface Parts {
  settings: Settings;
  services: Services;
  endpoints: Endpoint[];
  authenticate: Authenticate;
}

export async function createApp({ settings, services, endpoints, authenticate }: Parts): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: settings.logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);

  let document: object | undefined;
  app.get(`${API_PREFIX}/health`, async () => ({ status: 'ok' }));
  app.get(
    `${API_PREFIX}/openapi.json`,
    async () => (document ??= openApiDocument(endpoints.map(({ route }) => route))),
  );

  await serveSockets(app, services.database, authenticate);
  await serveEndpoints(app, services, authenticate, endpoints);
  await serveWebApp(app, settings.webDir);
  return app;
}
