import { createServer } from 'node:http';
import { once } from 'node:events';
import { AggregatorRegistry, collectDefaultMetrics, Gauge, Histogram, register } from 'prom-client';
import type { Settings } from './settings';

export type Meters = ReturnType<typeof startMeters>;

/** Starts measuring this process. */
export function startMeters() {
  collectDefaultMetrics();
  // Making one is what lets a worker answer the first process's call for its figures.
  new AggregatorRegistry();
  return {
    requests: new Histogram({
      name: 'dms_request_seconds',
      help: 'How long requests took, by route and status',
      labelNames: ['method', 'route', 'status'],
      buckets: [0.005, 0.02, 0.05, 0.2, 0.5, 2, 10],
    }),
    sockets: new Gauge({ name: 'dms_open_sockets', help: 'Sockets that wait for live updates' }),
  };
}

/** Serves the figures of all a server's processes, on a port of their own that no proxy forwards. */
export async function serveMetrics(address: NonNullable<Settings['metrics']>): Promise<void> {
  const workers = new AggregatorRegistry();
  const server = createServer((_request, response) => {
    workers.clusterMetrics().then(
      (figures) => response.writeHead(200, { 'content-type': register.contentType }).end(figures),
      () => response.writeHead(503).end(),
    );
  });
  await once(server.listen(address).unref(), 'listening');
}
