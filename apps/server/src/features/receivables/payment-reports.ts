import { formatRupees, found, phrase, type Input, type Phrase } from '@dms/domain/core';
import {
  paymentReportRefusals,
  spread,
  type PaymentFields,
  type PaymentReport,
  type paymentReportRoutes,
} from '@dms/domain/receivables';
import type { Command, Reader } from '../../platform/commands';
import { newId } from '../../platform/ids';
import {
  actsAs,
  allowOnly,
  announce,
  findOrg,
  lockParties,
  pageOfTrade,
  represents,
  visibleTrade,
  type Trade,
} from '../access';
import { notify, notifyUsers } from '../notifications';
import { findAccount } from './account';
import { openBills } from './bills';
import { findInvoice } from './invoices';
import { recordPayment, refuseFuture } from './record-payment';

const visibleReports = ({ db, caller }: Reader) =>
  db
    .selectFrom('paymentReports')
    .innerJoin('orgs as buyer', 'buyer.id', 'paymentReports.buyerOrgId')
    .innerJoin('orgs as seller', 'seller.id', 'paymentReports.sellerOrgId')
    .innerJoin('users', 'users.id', 'paymentReports.byUserId')
    .leftJoin('invoices', 'invoices.id', 'paymentReports.invoiceId')
    .selectAll('paymentReports')
    .select(['buyer.name as buyerName', 'seller.name as sellerName', 'invoices.number as invoiceNumber'])
    .select(['users.name as reportedByName', 'users.role as reportedByRole'])
    .where(visibleTrade(caller, 'paymentReports'));

export const getPaymentReport = async (reader: Reader, { id }: { id: string }) =>
  found(await visibleReports(reader).where('paymentReports.id', '=', id).executeTakeFirst());

export function listPaymentReports(reader: Reader, input: Input<typeof paymentReportRoutes.list>) {
  const { status, direction, buyerOrgId } = input;
  let wanted = reader.db.selectFrom('paymentReports');
  if (status) wanted = wanted.where('status', '=', status);
  if (buyerOrgId) wanted = wanted.where('buyerOrgId', '=', buyerOrgId);
  const callerAs = direction && (direction === 'received' ? 'sellerOrgId' : 'buyerOrgId');
  const list = { table: 'paymentReports', wanted, callerAs, numbers: ['reference'] } as const;
  return pageOfTrade(reader, list, visibleReports(reader), input);
}

/** A shop and its rep may both report one cheque. Only a reference tells that from a second payment. */
async function isAlreadyReported(
  { db }: Command,
  { sellerOrgId, buyerOrgId }: Trade,
  { reference, amount, date }: PaymentFields,
) {
  if (reference === '') return false;
  const same = db
    .selectFrom('paymentReports')
    .select('id')
    .where((eb) => eb.and({ buyerOrgId, sellerOrgId, reference, amount, date }));
  return (await same.where('status', '!=', 'Rejected').executeTakeFirst()) !== undefined;
}

export async function reportPayment(
  tx: Command,
  input: Input<typeof paymentReportRoutes.report>,
): Promise<PaymentReport> {
  const { buyerOrgId = tx.caller.orgId, invoiceId = null, amount, mode, reference, date } = input;
  const buyer = await findOrg(tx.db, buyerOrgId);
  allowOnly(actsAs(tx.caller, buyerOrgId) || represents(tx.caller, buyer));
  const invoice = invoiceId ? await findInvoice(tx.db, invoiceId) : undefined;
  allowOnly(!invoice || invoice.buyerOrgId === buyerOrgId);
  const trade = { sellerOrgId: found(invoice?.sellerOrgId ?? input.sellerOrgId ?? buyer.parentOrgId), buyerOrgId };
  await findAccount(tx.db, trade);
  refuseFuture(tx, date);
  const parties = await lockParties(tx, trade, 'buyer');
  if (await isAlreadyReported(tx, trade, input)) throw paymentReportRefusals.reportedTwice().at('reference');

  const id = newId();
  await tx.db.insertRows('paymentReports', [
    {
      id,
      status: 'Reported',
      ...trade,
      invoiceId,
      amount,
      mode,
      reference,
      date,
      byUserId: tx.caller.userId,
      at: tx.now,
    },
  ]);
  const rupees = formatRupees(amount);
  tx.concerns({ id, label: rupees, ...trade });
  announce(tx, 'receivables', parties);
  await notify(tx, trade.sellerOrgId, {
    kind: 'paymentReport',
    refId: id,
    title: phrase('A payment to confirm', 'भुगतान की पुष्टि करें'),
    body: phrase(`${buyer.name} paid ${rupees}`, `${buyer.name} ने ${rupees} दिए`),
  });
  return getPaymentReport(tx, { id });
}

async function lockUnanswered(tx: Command, id: string) {
  const trade = await getPaymentReport(tx, { id });
  allowOnly(actsAs(tx.caller, trade.sellerOrgId));
  const parties = await lockParties(tx, trade, 'buyer');
  const report = await getPaymentReport(tx, { id });
  if (report.status !== 'Reported') throw paymentReportRefusals.reportAlreadyAnswered();
  tx.concerns({
    id,
    label: formatRupees(report.amount),
    sellerOrgId: report.sellerOrgId,
    buyerOrgId: report.buyerOrgId,
  });
  announce(tx, 'receivables', parties);
  return { report, parties };
}

type Report = Awaited<ReturnType<typeof getPaymentReport>>;

/** Tells the rep who noted it, and gives the notice. */
function answer(tx: Command, report: Report, title: Phrase, remark = '') {
  const words = [formatRupees(report.amount), report.buyerName, remark].filter(Boolean).join(' · ');
  const notice = { kind: 'paymentReport', refId: report.id, title, body: phrase(words, words) } as const;
  if (report.reportedByRole === 'salesRep') notifyUsers(tx, [report.byUserId], notice);
  return notice;
}

export async function confirmPaymentReport(tx: Command, { id }: { id: string }): Promise<PaymentReport> {
  const { report, parties } = await lockUnanswered(tx, id);
  const isNamed = (bill: { id: string }) => Number(bill.id === report.invoiceId);
  const bills = (await openBills(tx.db, parties)).sort((a, b) => isNamed(b) - isNamed(a));
  const payment = await recordPayment(
    tx,
    parties,
    report,
    spread(report.amount, bills, ({ balance }) => balance),
  );
  const decision = { id, status: 'Confirmed', paymentId: payment.id } as const;
  await tx.db.updateRows('paymentReports', ['id'], [decision]);
  answer(tx, report, phrase('Collection confirmed', 'वसूली की पुष्टि हुई'));
  return { ...report, ...decision };
}

export async function rejectPaymentReport(
  tx: Command,
  { id, reason }: { id: string; reason: string },
): Promise<PaymentReport> {
  const { report } = await lockUnanswered(tx, id);
  const decision = { id, status: 'Rejected', reason } as const;
  await tx.db.updateRows('paymentReports', ['id'], [decision]);
  await notify(tx, report.buyerOrgId, answer(tx, report, phrase('Payment not received', 'भुगतान नहीं मिला'), reason));
  return { ...report, ...decision };
}
