import { stockRoutes } from '@dms/domain/stock';
import { useMe, useOfflineCopy } from '../../platform';

export function useOfflineStock() {
  const { role, org } = useMe();
  return useOfflineCopy(stockRoutes.list, {}, { enabled: role !== 'salesRep' && org.kycStatus === 'Approved' });
}

/** The whole of one's own stock is there without a signal, even if its screen was never opened. */
export function KeepStockOffline() {
  useOfflineStock();
  return null;
}
