import { claimRoutes, claimStatusNames } from '@dms/domain/claims';
import { phrase } from '@dms/domain/core';
import { command, listExport, query, type Feature } from '../../platform/commands';
import { accrueClaims } from './accrue';
import { approveClaim } from './approve-claim';
import { claimChecks } from './checks';
import { getClaim, listClaimLines, listClaims } from './read-claims';
import { settleClaim } from './settle-claim';

const claimed = phrase('Claimed', 'क्लेम राशि');

export const claims: Feature = {
  endpoints: [
    query(claimRoutes.list, listClaims),
    query(claimRoutes.get, getClaim),
    query(claimRoutes.lines, listClaimLines),
    command(claimRoutes.approve, approveClaim),
    command(claimRoutes.settle, settleClaim),
  ],
  reactions: accrueClaims,
  checks: claimChecks,
  listExports: [
    listExport('claims', claimRoutes.list, listClaims, [
      { header: phrase('Month', 'महीना'), kind: 'text', value: (claim) => claim.period },
      { header: phrase('Seller', 'विक्रेता'), kind: 'text', value: (claim) => claim.orgName },
      { header: claimed, kind: 'money', value: (claim) => claim.amount },
      { header: phrase('Status', 'स्थिति'), kind: 'text', value: (claim) => claimStatusNames[claim.status] },
      { header: phrase('Settled on', 'निपटान की तारीख़'), kind: 'instant', value: (claim) => claim.settledAt },
    ]),
    listExport('claim-lines', claimRoutes.lines, listClaimLines, [
      { header: phrase('Date', 'तारीख़'), kind: 'date', value: (line) => line.date },
      { header: phrase('Document', 'दस्तावेज़'), kind: 'text', value: (line) => line.reference },
      { header: phrase('Buyer', 'ख़रीदार'), kind: 'text', value: (line) => line.buyerName },
      { header: phrase('Product', 'उत्पाद'), kind: 'text', value: (line) => line.productName },
      { header: phrase('Scheme', 'स्कीम'), kind: 'text', value: (line) => line.schemeName },
      { header: claimed, kind: 'money', value: (line) => line.amount },
    ]),
  ],
};
