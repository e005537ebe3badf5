import {
  orgTypeNames,
  proposalRoutes,
  proposalStatusNames,
  roleNames,
  userRoutes,
  userStatusNames,
} from '@dms/domain/accounts';
import { phrase } from '@dms/domain/core';
import { listExport } from '../../platform/commands';
import { listProposals } from './proposals';
import { listUsers } from './read-users';

const name = phrase('Name', 'नाम');
const territory = phrase('Territory', 'क्षेत्र');
const status = phrase('Status', 'स्थिति');

export const accountExports = [
  listExport('users', userRoutes.list, listUsers, [
    { header: name, kind: 'text', value: (user) => user.name },
    { header: phrase('User ID', 'यूज़र आईडी'), kind: 'text', value: (user) => user.login },
    { header: phrase('E-mail', 'ई-मेल'), kind: 'text', value: (user) => user.email },
    { header: phrase('Organisation', 'संस्था'), kind: 'text', value: (user) => user.orgName },
    { header: phrase('Role', 'भूमिका'), kind: 'text', value: (user) => roleNames[user.role] },
    { header: phrase('Staff', 'स्टाफ़'), kind: 'text', value: (user) => (user.staff ? phrase('Yes', 'हाँ') : null) },
    { header: territory, kind: 'text', value: (user) => user.territory },
    { header: status, kind: 'text', value: (user) => userStatusNames[user.status] },
  ]),
  listExport('proposals', proposalRoutes.list, listProposals, [
    { header: phrase('Date', 'तारीख़'), kind: 'instant', value: (shop) => shop.createdAt },
    { header: name, kind: 'text', value: (shop) => shop.name },
    { header: phrase('Type', 'प्रकार'), kind: 'text', value: (shop) => orgTypeNames[shop.type] },
    { header: territory, kind: 'text', value: (shop) => shop.territory },
    { header: phrase('Phone', 'फ़ोन'), kind: 'text', value: (shop) => shop.phone },
    { header: phrase('Proposed by', 'प्रस्तावक'), kind: 'text', value: (shop) => shop.proposedByName },
    { header: status, kind: 'text', value: (shop) => proposalStatusNames[shop.status] },
    { header: phrase('Reason', 'कारण'), kind: 'text', value: (shop) => shop.reason },
  ]),
];
