import { copyRoutes, type Counter } from '@dms/domain/catalog';
import { useQuery } from '@tanstack/react-query';
import { queryClient, useMe, useOfflineCopy, useRead } from '../../platform';
import { rangeCopy, stockCopy } from './copies';

const REFRESH_EVERY_MS = 15 * 60_000;

/** Fetches what these buyers' carts need, without following each change as an open catalog does. */
function useAhead(counters: readonly Counter[] | undefined): boolean {
  const { id: userId } = useMe();
  const tiers = [...new Set(counters?.map(({ tier }) => tier))];
  const sellers = [...new Set(counters?.map(({ sellerOrgId }) => sellerOrgId))];
  const { data } = useQuery({
    queryKey: ['catalogAhead', userId, tiers, sellers],
    enabled: tiers.length > 0,
    staleTime: REFRESH_EVERY_MS,
    refetchInterval: REFRESH_EVERY_MS,
    meta: { refetchAfterCommands: false },
    async queryFn() {
      for (const tier of tiers) await queryClient.fetchQuery(rangeCopy(userId, tier).live);
      for (const sellerOrgId of sellers) await queryClient.fetchQuery(stockCopy(userId, sellerOrgId).live);
      return true;
    },
  });
  return data === true;
}

/** A rep's shops. `isReady` once each of their carts can be priced without a signal. */
export function useTerritoryCopy() {
  const shops = useOfflineCopy(copyRoutes.counters, {}, { enabled: useMe().role === 'salesRep' });
  return { shops, isReady: useAhead(shops.data) };
}

/** Puts the catalog on the device before it is first opened. */
export function CatalogAhead() {
  const { orgId, org, role } = useMe();
  const buys = org.type !== 'company' && org.kycStatus === 'Approved';
  const own = useRead(
    { ...copyRoutes.counter, topics: [] },
    { buyerOrgId: orgId },
    { enabled: buys, refetchAfterCommands: false },
  );
  const shops = useOfflineCopy(copyRoutes.counters, {}, { enabled: role === 'salesRep' });
  useAhead(own.data ? [own.data] : shops.data);
  return null;
}
