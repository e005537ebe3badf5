import { orgTypeNames } from '@dms/domain/accounts';
import { phrase } from '@dms/domain/core';
import { kycRoutes, kycStatusNames } from '@dms/domain/kyc';
import { command, listExport, query, type Feature } from '../../platform/commands';
import { getKyc, getOwnKyc, listKyc } from './read-kyc';
import { approveKyc, rejectKyc, verifyOnPaper } from './review-kyc';
import { submitKyc } from './submit-kyc';

export const kyc: Feature = {
  endpoints: [
    query(kycRoutes.own, getOwnKyc),
    command(kycRoutes.submit, submitKyc),
    query(kycRoutes.list, listKyc),
    query(kycRoutes.get, getKyc),
    command(kycRoutes.approve, approveKyc),
    command(kycRoutes.reject, rejectKyc),
    command(kycRoutes.verifyOnPaper, verifyOnPaper),
  ],
  listExports: [
    listExport('kyc', kycRoutes.list, listKyc, [
      { header: phrase('Partner', 'पार्टनर'), kind: 'text', value: (record) => record.orgName },
      { header: phrase('Type', 'प्रकार'), kind: 'text', value: (record) => orgTypeNames[record.orgType] },
      { header: phrase('GSTIN or PAN', 'GSTIN या PAN'), kind: 'text', value: (record) => record.taxId },
      { header: phrase('Status', 'स्थिति'), kind: 'text', value: (record) => kycStatusNames[record.status] },
      { header: phrase('Updated', 'बदला गया'), kind: 'instant', value: (record) => record.updatedAt },
    ]),
  ],
};
