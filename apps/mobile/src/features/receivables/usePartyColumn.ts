import { useMe } from '../../platform';
import type { Column } from '../../ui';
import { useText } from './strings';

interface BetweenTwo {
  buyerOrgId: string;
  buyerName: string;
  sellerName: string;
}

/** The other party of a record: its seller for the buyer, and its buyer for everyone else. */
export function usePartyColumn(): Column<BetweenTwo> {
  const { orgId } = useMe();
  return {
    title: useText()('party'),
    cell: (record) => (record.buyerOrgId === orgId ? record.sellerName : record.buyerName),
    flex: 2,
  };
}
