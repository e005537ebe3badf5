import { found, type Input } from '@dms/domain/core';
import { invoiceStatusOn, type InvoiceDetail, type invoiceRoutes } from '@dms/domain/receivables';
import type { SelectQueryBuilder } from 'kysely';
import type { Reader } from '../../platform/commands';
import { total, unindexed, type Db, type Row } from '../../platform/database';
import type { Tables } from '../../schema';
import { isUnpaid } from '../../schema/unsettled';
import { findOrg, pageOfTrade, visibleTrade } from '../access';
import { findAccount } from './account';

const visibleInvoices = ({ db, caller }: Reader) =>
  db.selectFrom('invoices').selectAll('invoices').where(visibleTrade(caller, 'invoices'));

const asOf = (today: string, invoice: Row<'invoices'>) => ({
  ...invoice,
  status: invoiceStatusOn(today, invoice),
  buyerName: invoice.buyer.name,
  sellerName: invoice.seller.name,
});

export async function getInvoice(reader: Reader, { id }: { id: string }): Promise<InvoiceDetail> {
  const { db, today } = reader;
  const invoice = asOf(today, found(await visibleInvoices(reader).where('id', '=', id).executeTakeFirst()));
  const shares = db
    .selectFrom('allocations')
    .select(['sourceId', total('amount').as('settled')])
    .where('invoiceId', '=', id)
    .where('amount', '>', 0)
    .groupBy('sourceId')
    .as('share');
  const payments = await db
    .selectFrom(shares)
    .innerJoin('payments', 'payments.id', 'share.sourceId')
    .leftJoin('reversals', 'reversals.id', 'payments.id')
    .selectAll('payments')
    .select(['reversals.at as reversedAt', 'share.settled'])
    .orderBy('payments.id')
    .execute();
  const credits = await db
    .selectFrom(shares)
    .innerJoin('creditNotes', 'creditNotes.id', 'share.sourceId')
    .select(['id', 'number', 'date', 'invoiceId', 'share.settled as amount'])
    .orderBy('id')
    .execute();
  return {
    ...invoice,
    upiId: (await findOrg(db, invoice.sellerOrgId)).upiId,
    onAccount: (await findAccount(db, invoice)).onAccount,
    otherCredits: credits.filter(({ invoiceId }) => invoiceId !== id),
    lines: await db
      .selectFrom('invoiceLines')
      .innerJoin('products', 'products.id', 'productId')
      .selectAll('invoiceLines')
      .select('caseSize')
      .where('invoiceId', '=', id)
      .orderBy('position')
      .execute(),
    creditNotes: await db.selectFrom('creditNotes').selectAll().where('invoiceId', '=', id).orderBy('id').execute(),
    payments: payments.map((payment) => ({ ...payment, reversed: payment.reversedAt !== null })),
  };
}

type Filters = Input<typeof invoiceRoutes.list>;

/** The invoices of some delivery notes, and the debit notes of their disputes. */
function billsOf(db: Db, noteIds: SelectQueryBuilder<Tables, never, { id: string }>) {
  const invoiced = db.selectFrom('deliveryNotes').select('invoiceId as id').where('id', 'in', noteIds);
  const disputed = db.selectFrom('disputes').select('debitNoteId as id').where('noteId', 'in', noteIds);
  return db.selectFrom(disputed.unionAll(invoiced).as('bill')).select('bill.id');
}

const areUnpaid = ({ status }: Filters) => status !== undefined && status !== 'Paid';

function invoicesMatching({ db, caller, today }: Reader, input: Filters) {
  const { orderId, direction, status, productId, batchNo, from, to } = input;
  let invoices = db.selectFrom('invoices');
  if (productId)
    invoices = invoices.where(({ exists, selectFrom }) =>
      exists(
        selectFrom('deliveryLines')
          .select('noteId')
          .whereRef('noteId', '=', 'invoices.deliveryNoteId')
          .where('productId', '=', productId)
          .$if(batchNo !== undefined, (lines) => lines.where('batchNo', '=', batchNo ?? '')),
      ),
    );
  if (orderId)
    invoices = invoices.where(
      'id',
      'in',
      billsOf(db, db.selectFrom('deliveryNotes').select('id').where('orderId', '=', orderId)),
    );
  // A party's stock ledger names the notes that moved the product.
  if (productId && (direction || caller.role !== 'admin')) {
    const moves = db.selectFrom('stockEntries').where('orgId', '=', caller.orgId).where('productId', '=', productId);
    invoices = invoices.where('id', 'in', billsOf(db, moves.select('refId as id')));
  }
  const date = areUnpaid(input) ? unindexed('date') : 'date';
  if (from) invoices = invoices.where(date, '>=', from);
  if (to) invoices = invoices.where(date, '<=', to);
  if (status) invoices = areUnpaid(input) ? invoices.where(isUnpaid) : invoices.where('balance', '=', 0);
  if (status === 'Overdue') invoices = invoices.where('dueDate', '<', today);
  if (status === 'Unpaid' || status === 'PartlyPaid')
    invoices = invoices.where('dueDate', '>=', today).where('paid', status === 'Unpaid' ? '=' : '>', 0);
  return invoices;
}

export async function listInvoices(reader: Reader, input: Filters) {
  const { direction, orgId } = input;
  const page = await pageOfTrade(
    reader,
    {
      table: 'invoices',
      wanted: invoicesMatching(reader, input),
      areFew: areUnpaid(input),
      byDate: true,
      callerAs: direction && (direction === 'sales' ? 'sellerOrgId' : 'buyerOrgId'),
      withOrgId: orgId,
      numbers: ['number'],
    },
    visibleInvoices(reader),
    input,
  );
  return { ...page, items: page.items.map((invoice) => asOf(reader.today, invoice)) };
}
