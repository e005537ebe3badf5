import { orgRoutes } from '@dms/domain/accounts';
import { limits, partnerTypes } from '@dms/domain/core';
import { mdiPlus, mdiStoreOutline } from '@mdi/js';
import { useState } from 'react';
import { navigate, useCanOpen, useCommonText, useFormat, useMe, useRead } from '../../../platform';
import { labelled, RecordList, useFilters, useIsWide, type Filter } from '../../../ui';
import { KycShield, useKycStatusOptions } from '../../kyc';
import { NewPartnerDialog } from './NewPartnerDialog';
import { PartnerView } from './PartnerScreen';
import { useText } from './strings';

function usePartnerFilters(isAdmin: boolean): Filter[] {
  const t = useText();
  const common = useCommonText();
  const territories = useRead(orgRoutes.territories, { limit: limits.pageSize }).data?.items ?? [];
  const filters: Filter[] = [
    {
      name: 'territory',
      label: t('territory'),
      options: territories.map(({ name }) => ({ value: name, label: name })),
    },
    { name: 'kycStatus', label: t('kyc'), options: useKycStatusOptions() },
  ];
  if (!isAdmin) return filters;
  return [
    { name: 'parentOrgId', label: t('oneSeller'), kind: 'link' },
    { name: 'type', label: t('type'), options: labelled(partnerTypes, common) },
    ...filters,
  ];
}

export default function PartnersScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const wide = useIsWide();
  const canOpen = useCanOpen();
  const { role, staff } = useMe();
  const isAdmin = role === 'admin';
  const filters = usePartnerFilters(isAdmin);
  const { values } = useFilters('partners', filters);
  const [adding, setAdding] = useState(false);
  const add = { kind: 'next', icon: mdiPlus } as const;
  return (
    <>
      <RecordList
        name="partners"
        route={orgRoutes.list}
        exportAs="partners"
        search={t('searchHint')}
        filters={filters}
        columns={[
          { title: t('partner'), cell: ({ name }) => name },
          { title: t('type'), cell: ({ type }) => common(type), phone: isAdmin ? 'subtitle' : 'hidden' },
          { title: t('territory'), cell: ({ territory }) => territory },
          { title: t('creditLimit'), cell: (org) => f.rupees(org.creditLimit), align: 'right', phone: 'hidden' },
          { title: t('outstanding'), cell: (org) => f.rupees(org.outstanding), align: 'right', phone: 'value' },
          {
            title: t('kyc'),
            cell: ({ kycStatus }) => (wide || kycStatus !== 'Approved') && <KycShield named status={kycStatus} />,
            phone: 'status',
          },
        ]}
        onOpen={({ id }) => navigate('Partner', { id })}
        detail={({ id }) => <PartnerView id={id} />}
        actions={[
          isAdmin &&
            canOpen('Import') && { label: t('import'), onPress: () => navigate('Import', { kind: 'partners' }) },
          isAdmin && !staff && { ...add, label: t('addPartner'), onPress: () => setAdding(true) },
          canOpen('ProposeShop') && { ...add, label: t('propose'), onPress: () => navigate('ProposeShop') },
        ]}
        empty={{ title: t('none'), message: t(isAdmin ? 'noneForAdmin' : 'noneForOthers'), icon: mdiStoreOutline }}
      />
      {adding && (
        <NewPartnerDialog
          type={partnerTypes.find((type) => type === values.type) ?? 'superStockist'}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
