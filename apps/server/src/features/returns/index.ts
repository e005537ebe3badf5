import { phrase } from '@dms/domain/core';
import { returnRoutes, returnStatusNames } from '@dms/domain/returns';
import { command, listExport, query, sumsAgree, type Feature } from '../../platform/commands';
import { numberColumn, partyColumns } from '../receivables';
import { acceptReturn, rejectReturn, withdrawReturn } from './answer-return';
import { recordEarlierReturn, recordReturn, requestEarlierReturn, requestReturn } from './enter-return';
import { getReturn, getReturnable, listReturns } from './read-returns';

export const returns: Feature = {
  endpoints: [
    query(returnRoutes.list, listReturns),
    query(returnRoutes.get, getReturn),
    query(returnRoutes.returnable, getReturnable),
    command(returnRoutes.record, recordReturn),
    command(returnRoutes.recordEarlier, recordEarlierReturn),
    command(returnRoutes.request, requestReturn),
    command(returnRoutes.requestEarlier, requestEarlierReturn),
    command(returnRoutes.accept, acceptReturn),
    command(returnRoutes.reject, rejectReturn),
    command(returnRoutes.withdraw, withdrawReturn),
  ],
  checks: [
    sumsAgree(
      "An accepted return's pieces equal those of its credit note",
      'id, "productId"',
      `select r.id, l."productId", l.qty as amount from returns r join "returnLines" l on l."returnId" = r.id where r.status = 'Accepted'`,
      'select r.id, l."productId", l.pieces as amount from returns r join "creditNoteLines" l on l."creditNoteId" = r."creditNoteId"',
    ),
  ],
  listExports: [
    listExport('returns', returnRoutes.list, listReturns, [
      numberColumn,
      { header: phrase('Date', 'तारीख़'), kind: 'instant', value: (row) => row.at },
      ...partyColumns,
      { header: phrase('Invoice', 'बिल'), kind: 'text', value: (row) => row.billNumber },
      { header: phrase('Reason', 'कारण'), kind: 'text', value: (row) => row.reason },
      { header: phrase('Amount', 'रक़म'), kind: 'money', value: (row) => row.amount },
      { header: phrase('Status', 'स्थिति'), kind: 'text', value: (row) => returnStatusNames[row.status] },
      { header: phrase('Credit note', 'क्रेडिट नोट'), kind: 'text', value: (row) => row.creditNoteNumber },
    ]),
  ],
};
