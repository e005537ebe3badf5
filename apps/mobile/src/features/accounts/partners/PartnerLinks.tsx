import type { Me, OrgDetail } from '@dms/domain/accounts';
import {
  mdiBookOpenOutline,
  mdiCardAccountDetailsOutline,
  mdiClipboardListOutline,
  mdiHistory,
  mdiStoreOutline,
  mdiTagOutline,
  mdiWarehouse,
} from '@mdi/js';
import { navigate, useCanOpen, useFormat, useMe, type Destination } from '../../../platform';
import { Row, Section } from '../../../ui';
import { useText } from './strings';

/** How the user stands to a partner. A rep belongs to the company, but never acts as it. */
export function standingOf(me: Me, org: OrgDetail) {
  const isAdmin = me.role === 'admin';
  const isRep = me.role === 'salesRep';
  const isSeller = !isRep && me.orgId === org.parentOrgId;
  return { isAdmin, isRep, isSeller, setsTerms: (isAdmin || isSeller) && !me.staff };
}

interface Link {
  title: string;
  icon: string;
  to: Destination;
  value?: string;
  when?: boolean;
}

export function PartnerLinks({ org }: { org: OrgDetail }) {
  const t = useText();
  const f = useFormat();
  const canOpen = useCanOpen();
  const { isAdmin, setsTerms } = standingOf(useMe(), org);
  const { id: orgId, parentOrgId } = org;
  const accountAt = (sellerOrgId: string): Destination => ['Account', { sellerOrgId, buyerOrgId: orgId }];
  const links: Link[] = [
    { title: t('orders'), icon: mdiClipboardListOutline, to: ['Orders', { buyerOrgId: orgId }] },
    { title: t('account'), icon: mdiBookOpenOutline, to: accountAt(parentOrgId ?? '') },
    ...org.formerAccounts.map(({ sellerOrgId, sellerName, outstanding }) => ({
      title: t('formerAccount', { name: sellerName }),
      icon: mdiBookOpenOutline,
      value: f.rupees(outstanding),
      to: accountAt(sellerOrgId),
    })),
    { title: t('stock'), icon: mdiWarehouse, to: ['Stock', { orgId }], when: isAdmin },
    { title: t('ownPrices'), icon: mdiTagOutline, to: ['BuyerPrices', { orgId }], when: setsTerms },
    {
      title: t('buyers'),
      icon: mdiStoreOutline,
      to: ['Partners', { parentOrgId: orgId }],
      when: isAdmin && org.type !== 'retailer',
    },
    { title: t('kyc'), icon: mdiCardAccountDetailsOutline, to: ['KycReview', { orgId }] },
    { title: t('audit'), icon: mdiHistory, to: ['Audit', { orgId }], when: isAdmin },
  ];
  const shown = links.filter(({ to: [screen], when = true }) => when && canOpen(screen));
  if (shown.length === 0) return null;
  return (
    <Section flush>
      {shown.map(({ title, icon, value, to }) => (
        <Row key={title} title={title} icon={icon} value={value} onPress={() => navigate(...to)} />
      ))}
    </Section>
  );
}
