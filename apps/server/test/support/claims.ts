import { claimRoutes } from '@dms/domain/claims';
import type { Actor } from './actor';
import { openWorld } from './world';

export const MAY = '2027-05-01T00:00:00+05:30';
export const JUNE = '2027-06-01T00:00:00+05:30';

export const claimsOf = (seller: Actor) => seller.all(claimRoutes.list, {});

/** April, with 10% off soap at every tier. */
export async function withTenPercentOff() {
  const world = await openWorld();
  await world.addScheme('soap', { type: 'percent', value: 1_000 });
  return { world, ...world };
}
