import { partnerTypes } from '@dms/domain/core';
import { kycRoutes } from '@dms/domain/kyc';
import { mdiCardAccountDetailsOutline } from '@mdi/js';
import { navigate, useCommonText, useFormat } from '../../platform';
import { labelled, RecordList } from '../../ui';
import { KycReview } from './KycReviewScreen';
import { KycShield, useKycStatusOptions } from './KycShield';
import { useText } from './strings';

export default function KycQueueScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const statuses = useKycStatusOptions();
  return (
    <RecordList
      name="kyc"
      route={kycRoutes.list}
      exportAs="kyc"
      search={t('searchHint')}
      keyOf={({ orgId }) => orgId}
      filters={[
        { name: 'status', label: common('status'), kind: 'tabs', options: statuses, initial: 'Submitted' },
        { name: 'type', label: t('type'), options: labelled(partnerTypes, common) },
      ]}
      columns={[
        { title: t('partner'), cell: ({ orgName }) => orgName },
        { title: t('type'), cell: ({ orgType }) => common(orgType) },
        { title: t('taxId'), cell: ({ taxId }) => taxId, phone: 'hidden' },
        { title: t('updated'), cell: ({ updatedAt }) => f.date(updatedAt) },
        { title: common('status'), cell: ({ status }) => <KycShield status={status} />, phone: 'status' },
      ]}
      onOpen={({ orgId }) => navigate('KycReview', { orgId })}
      detail={({ orgId }) => <KycReview orgId={orgId} />}
      empty={{ title: t('nothingHere'), message: t('nothingHereHint'), icon: mdiCardAccountDetailsOutline }}
    />
  );
}
