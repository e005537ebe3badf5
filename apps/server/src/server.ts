import { endpoints } from './features';
import { authenticate, foundCompany } from './features/accounts';
import { createApp } from './platform/http/app';
import type { Meters } from './platform/metrics';
import type { Settings } from './platform/settings';
import { openServices, type ServiceOptions } from './services';

export async function startServer(settings: Settings, options: ServiceOptions & { meters?: Meters } = {}) {
  const services = await openServices(settings, options);
  const { madeUpPassword } = await foundCompany(services, settings.firstRun);
  const app = await createApp({
    settings,
    services,
    endpoints,
    meters: options.meters,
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
