import { phrase } from '@dms/domain/core';
import { orgRoutes, orgTypeNames } from '@dms/domain/accounts';
import { listExport } from '../../platform/commands';
import { listOrgs } from './read-orgs';

export const partnersExport = listExport('partners', orgRoutes.list, listOrgs, [
  { header: phrase('Name', 'नाम'), kind: 'text', value: (row) => row.name },
  { header: phrase('Type', 'प्रकार'), kind: 'text', value: (row) => orgTypeNames[row.type] },
  { header: phrase('Territory', 'क्षेत्र'), kind: 'text', value: (row) => row.territory },
  { header: phrase('GSTIN', 'GSTIN'), kind: 'text', value: (row) => row.gstin },
  { header: phrase('Credit limit', 'क्रेडिट सीमा'), kind: 'money', value: (row) => row.creditLimit },
  { header: phrase('Outstanding', 'बकाया'), kind: 'money', value: (row) => row.outstanding },
]);
