import { readFileSync } from 'node:fs';
import { API_PREFIX } from '@dms/domain/core';
import compress from '@fastify/compress';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Endpoint, Services } from '../commands';
import { serveSockets } from '../live/sockets';
import { openLog } from '../log';
import type { Meters } from '../metrics';
import type { Settings } from '../settings';
import { serveEndpoints, type Authenticate } from './endpoints';
import { answerError } from './errors';
import { observe } from './observe';
import { openApiDocument } from './openapi';
import { rateLimits } from './rate-limits';
import { serveWebApp } from './web-app';

const MAX_JSON_BYTES = 2 * 1024 * 1024;
/** Squeezing a page of a list costs more than it saves, but the offline catalog must cross a weak signal. */
const COMPRESS_FROM_BYTES = 32 * 1024;
/** The largest upload, over a weak signal. */
const REQUEST_ARRIVES_WITHIN_MS = 5 * 60_000;
const FINISH_WITHIN_MS = 25_000;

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
  meters?: Meters;
}

/** Requests in flight finish, and each connection closes as it falls idle. One that takes too long is cut. */
function finishRequestsOnClose(app: FastifyInstance): void {
  app.addHook('preClose', (done) => {
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    const deadline = setTimeout(() => app.server.closeAllConnections(), FINISH_WITHIN_MS).unref();
    app.server.once('close', () => [sweep, deadline].forEach(clearTimeout));
    done();
  });
}

export async function createApp({
  settings,
  services,
  endpoints,
  authenticate,
  meters,
}: Parts): Promise<FastifyInstance> {
  const { tls } = settings;
  const app = Fastify({
    https: tls ? { cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) } : null,
    trustProxy: settings.trustedProxies ?? false,
    loggerInstance: openLog(settings) as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_ARRIVES_WITHIN_MS,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  // Fastify's plugin for it builds the policy again for each request.
  const secure = helmet({ contentSecurityPolicy: { useDefaults: false, directives: contentPolicy } });
  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, () => done()));

  await app.register(compress, { threshold: COMPRESS_FROM_BYTES, encodings: ['gzip'], globalDecompression: false });

  observe(app, services.database, meters);
  finishRequestsOnClose(app);

  let document: object | undefined;
  app.get(
    `${API_PREFIX}/openapi.json`,
    async () => (document ??= openApiDocument(endpoints.map(({ route }) => route))),
  );

  const gate = { services, authenticate, limits: rateLimits(settings.requestsPerMinute) };
  await serveSockets(app, gate, meters);
  await serveEndpoints(app, gate, endpoints);
  await serveWebApp(app, settings.webDir);
  return app;
}
