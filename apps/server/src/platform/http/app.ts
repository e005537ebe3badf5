import { readFileSync } from 'node:fs';
import { API_PREFIX } from '@dms/domain/core';
import helmet from '@fastify/helmet';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import type { Endpoint, Services } from '../commands';
import { serveSockets } from '../live/sockets';
import type { Settings } from '../settings';
import { serveEndpoints, type Authenticate } from './endpoints';
import { answerError } from './errors';
import { openApiDocument } from './openapi';
import { serveWebApp } from './web-app';

const MAX_JSON_BYTES = 2 * 1024 * 1024;

// React Native for the web writes its styles inline. Uploads are fetched with the token and shown from blobs.
const contentPolicy = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  frameSrc: ['blob:'],
  objectSrc: ['blob:'],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'self'"],
};

interface Parts {
  settings: Settings;
  services: Services;
  endpoints: Endpoint[];
  authenticate: Authenticate;
}

export async function createApp({ settings, services, endpoints, authenticate }: Parts): Promise<FastifyInstance> {
  const { tls } = settings;
  const app = Fastify({
    https: tls ? { cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) } : null,
    trustProxy: settings.trustedProxies ?? false,
    logger: { level: settings.logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  await app.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives: contentPolicy } });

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
