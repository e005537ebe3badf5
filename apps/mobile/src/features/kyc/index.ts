import { who } from '@dms/domain/core';
import { mdiCardAccountDetailsOutline } from '@mdi/js';
import { defineFeature } from '../../platform';

export { KycShield, useKycStatusOptions } from './KycShield';

declare global {
  interface Screens {
    Kyc: undefined;
    KycQueue: { status?: string } | undefined;
    KycReview: { orgId: string };
  }
}

export const kycFeature = defineFeature({
  screens: {
    Kyc: {
      path: 'kyc',
      title: ['KYC', 'KYC'],
      roles: who.partners,
      beforeKyc: true,
      menu: { group: 'account', icon: mdiCardAccountDetailsOutline },
      load: () => import('./KycScreen'),
    },
    KycQueue: {
      path: 'kyc-review',
      title: ['KYC review', 'KYC जाँच'],
      roles: who.admin,
      menu: { group: 'company', icon: mdiCardAccountDetailsOutline },
      load: () => import('./KycQueueScreen'),
    },
    KycReview: {
      path: 'kyc-review/:orgId',
      title: ['KYC review', 'KYC जाँच'],
      roles: who.admin,
      parent: 'KycQueue',
      load: () => import('./KycReviewScreen'),
    },
  },
});
