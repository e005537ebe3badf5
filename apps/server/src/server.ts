import { endpoints as everyEndpoint } from './features';
import { authenticate, foundCompany } from './features/accounts';
import type { Endpoint } from './platform/commands';
import { createApp } from './platform/http/app';
import type { Meters } from './platform/metrics';
import type { Settings } from './platform/settings';
import { openServices, type ServiceOptions } from './services';

interface ServerOptions extends ServiceOptions {
  meters?: Meters;
  endpoints?: Endpoint[];
}

export async function startServer(
  settings: Settings,
  { meters, endpoints = everyEndpoint, ...options }: ServerOptions = {},
) {
  const services = await openServices(settings, options);
  const { madeUpPassword } = await foundCompany(services, settings.firstRun);
  const app = await createApp({
    settings,
    services,
    endpoints,
    meters,
    authenticate: (token) => authenticate(services, token),
  });
  const url = await app.listen({ host: settings.host, port: settings.port });
  return {
    url,
    services,
    log: app.log,
    madeUpPassword,
    async close() {
      await app.close();
      await services.database.close();
    },
  };
}
