import { useMe } from '../../platform';
import { AccountView } from './AccountScreen';

export default function OwnAccountScreen() {
  const { orgId, org } = useMe();
  return <AccountView sellerOrgId={org.parentOrgId ?? ''} buyerOrgId={orgId} />;
}
