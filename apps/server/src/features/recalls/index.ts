import { orgTypeNames } from '@dms/domain/accounts';
import { phrase } from '@dms/domain/core';
import { recallRoutes } from '@dms/domain/recalls';
import { command, listExport, never, query, type Feature } from '../../platform/commands';
import { getRecall, listRecalls, startRecall } from './recalls';
import { findBatchesByWords, listHolders, traceBatch } from './trace';

export const recalls: Feature = {
  endpoints: [
    query(recallRoutes.batches, findBatchesByWords),
    query(recallRoutes.trace, traceBatch),
    query(recallRoutes.holders, listHolders),
    command(recallRoutes.start, startRecall),
    query(recallRoutes.list, listRecalls),
    query(recallRoutes.get, getRecall),
  ],
  checks: [
    never(
      'A batch is blocked exactly when it has a recall',
      `select "productId", "batchNo" from batches left join recalls using ("productId", "batchNo")
       where ("recalledAt" is null) != (recalls.id is null)`,
    ),
  ],
  listExports: [
    listExport('recalls', recallRoutes.list, listRecalls, [
      { header: phrase('Date', 'तारीख़'), kind: 'instant', value: (row) => row.at },
      { header: phrase('Product', 'उत्पाद'), kind: 'text', value: (row) => row.name },
      { header: phrase('Batch', 'बैच'), kind: 'text', value: (row) => row.batchNo },
      { header: phrase('Reason', 'कारण'), kind: 'text', value: (row) => row.reason },
      { header: phrase('With you', 'आपके पास'), kind: 'count', value: (row) => row.held },
      { header: phrase('Still out', 'अभी बाहर'), kind: 'count', value: (row) => row.progress?.outNow },
    ]),
    listExport('batch-holders', recallRoutes.holders, listHolders, [
      { header: phrase('Name', 'नाम'), kind: 'text', value: (row) => row.name },
      { header: phrase('Type', 'प्रकार'), kind: 'text', value: (row) => orgTypeNames[row.type] },
      { header: phrase('Seller', 'विक्रेता'), kind: 'text', value: (row) => row.sellerName },
      { header: phrase('Phone', 'फ़ोन'), kind: 'text', value: (row) => row.phone },
      { header: phrase('Received', 'मिला'), kind: 'count', value: (row) => row.received },
      { header: phrase('On the way', 'रास्ते में'), kind: 'count', value: (row) => row.inTransit },
      { header: phrase('Returned', 'लौटाया'), kind: 'count', value: (row) => row.returned },
      { header: phrase('Holds', 'पास में'), kind: 'count', value: (row) => row.held },
    ]),
  ],
};
