import { phrase } from '@dms/domain/core';
import { disputeRoutes, disputeStatusNames } from '@dms/domain/disputes';
import { command, listExport, query, sumsAgree, type Feature } from '../../platform/commands';
import { numberColumn, partyColumns } from '../receivables';
import { contestShortage } from './contest-shortage';
import { decideDispute } from './decide-dispute';
import { getDispute, listDisputes } from './read-disputes';

export const disputes: Feature = {
  endpoints: [
    query(disputeRoutes.list, listDisputes),
    query(disputeRoutes.get, getDispute),
    command(disputeRoutes.contest, contestShortage),
    command(disputeRoutes.uphold, decideDispute('Upheld')),
    command(disputeRoutes.overturn, decideDispute('Overturned')),
  ],
  checks: [
    sumsAgree(
      'An overturned shortage is billed again at what it was credited',
      'id',
      `select id, amount from disputes where status = 'Overturned'`,
      'select d.id, i.amount from disputes d join invoices i on i.id = d."debitNoteId"',
    ),
  ],
  listExports: [
    listExport('disputes', disputeRoutes.list, listDisputes, [
      numberColumn,
      { header: phrase('Contested', 'आपत्ति की तारीख़'), kind: 'instant', value: (row) => row.openedAt },
      ...partyColumns,
      { header: phrase('Amount', 'रक़म'), kind: 'money', value: (row) => row.amount },
      { header: phrase("Seller's grounds", 'विक्रेता का कहना'), kind: 'text', value: (row) => row.grounds },
      { header: phrase('Status', 'स्थिति'), kind: 'text', value: (row) => disputeStatusNames[row.status] },
      { header: phrase('Decision', 'फ़ैसला'), kind: 'text', value: (row) => row.decision },
    ]),
  ],
};
