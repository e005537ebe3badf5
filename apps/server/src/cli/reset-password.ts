import { resetPassword } from '../features/accounts';
import type { Settings } from '../platform/settings';
import { openServices } from '../services';

export async function printNewPassword(settings: Settings, login: string): Promise<void> {
  const services = await openServices(settings);
  const password = await resetPassword(services, login).finally(() => services.database.close());
  console.log(`The new password of ${login}, to be changed at first use: ${password}`);
}
