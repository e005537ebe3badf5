import { API_PREFIX } from '@dms/domain/core';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../database';
import type { Meters } from '../metrics';

const SLOW_MS = 2_000;

/** What an operator sees of a server: its health, its readiness, a line for each request, and figures. */
export function observe(app: FastifyInstance, database: Database, meters: Meters | undefined): void {
  app.get(`${API_PREFIX}/health`, async () => ({ status: 'ok' }));
  app.get(`${API_PREFIX}/ready`, async () => {
    await sql`select version from formats`.execute(database.reader);
    return { status: 'ready' };
  });

  // The route's pattern stands for the address, whose query holds what people searched for.
  app.addHook('onResponse', ({ method, routeOptions, caller, log }, { statusCode: status, elapsedTime: ms }, done) => {
    const request = { method, route: routeOptions.url ?? 'none', status };
    meters?.requests.observe(request, ms / 1000);
    log[ms > SLOW_MS ? 'warn' : 'info']({ ...request, ms: Math.round(ms), userId: caller?.userId }, 'Request');
    done();
  });
}
